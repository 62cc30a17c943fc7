import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './Layout';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'button', trailingIcon }: ChipProps) {
  const tone = isSelected ? 'accentOnTint' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" tone={tone} numberOfLines={1} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={14} />}
      </Row>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={chipRowStyle}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChipField<Value>({ hint, error, ...props }: ChipGroupProps<Value> & FieldProps) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChipGroup {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selectedFill, borderColor: tones.accent },
});

export const chipRowStyle = styles.row;
