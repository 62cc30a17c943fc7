import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layoutStyles, Row } from './Layout';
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

interface FieldValueProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
}

export function FieldValue({ text, isPlaceholder, icon = 'chevron-down' }: FieldValueProps) {
  return (
    <Row style={fieldStyles.value}>
      <AppText
        tone={isPlaceholder ? 'muted' : 'primary'}
        numberOfLines={3}
        style={[fieldStyles.text, layoutStyles.fill]}
      >
        {text}
      </AppText>
      <Icon name={icon} tone="muted" size={18} />
    </Row>
  );
}

interface FieldButtonProps extends FieldValueProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({ label, disabled, onPress, ...valueProps }: FieldButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${valueProps.text}`}
      disabled={disabled}
      onPress={onPress}
      style={fieldStyles.box}
    >
      <FieldValue {...valueProps} />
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
  // Mobile Safari zooms the page when a focused input is smaller than 16 px.
  text: { fontSize: 16 },
  value: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
