import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessory?: ReactNode;
}

export function MenuRow({ icon, label, onPress, accessory }: MenuRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} tone="accent" />
      <AppText variant="strong" tone="secondary" style={layoutStyles.fill}>
        {label}
      </AppText>
      {accessory ?? <Icon name="chevron-forward" tone="muted" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export const menuRowStyle = styles.row;
