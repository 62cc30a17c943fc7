import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ label, hint, value, disabled, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill gap="none">
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone={disabled ? 'primary' : 'muted'}>
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: tones.primary },
});
