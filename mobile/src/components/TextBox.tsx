import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, tones } from '../config/theme';
import { fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface TextBoxProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** Uncontrolled and without `maxLength`: either one breaks Chinese input composition on iOS. */
export function TextBox({ icon, accessory, isInvalid, defaultValue, ...inputProps }: TextBoxProps) {
  // React Native writes a changed `defaultValue` into the input, as it does a controlled value.
  const [initialValue] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="none"
      style={[
        fieldStyles.box,
        icon && styles.withIcon,
        inputProps.readOnly && styles.readOnly,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} tone="muted" size={18} />}
      <TextInput
        defaultValue={initialValue}
        keyboardAppearance="dark"
        placeholderTextColor={tones.muted}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[fieldStyles.text, styles.input, inputProps.multiline && styles.multiline]}
      />
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  withIcon: { paddingLeft: spacing.md },
  readOnly: { borderColor: colors.border, backgroundColor: colors.card },
  focused: {
    borderColor: tones.accent,
    outlineColor: tones.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.danger, outlineColor: tones.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    color: tones.primary,
    // The box shows the focus, in place of a browser's ring around the input alone.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: spacing.sm + 2,
    textAlignVertical: 'top',
  },
});
