import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layoutStyles } from './Layout';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  useErrorAnnouncement(error && `${label}: ${error}`);
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {message}
        </AppText>
      )}
    </Column>
  );
}

interface FieldButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton(props: FieldButtonProps) {
  const { label, text, isPlaceholder, icon = 'chevron-down', disabled, onPress } = props;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      style={[fieldStyles.box, fieldStyles.button]}
    >
      <AppText tone={isPlaceholder ? 'muted' : 'primary'} style={layoutStyles.fill}>
        {text}
      </AppText>
      <Icon name={icon} tone="muted" size={18} />
    </Touchable>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: tones.danger },
  // Mobile Safari zooms the page when a focused input is smaller than 16 px.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    fontSize: 16,
    color: tones.primary,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
