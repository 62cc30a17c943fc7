import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, tones } from '../config/theme';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Row } from './Layout';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Uncontrolled and without `maxLength`: either one breaks Chinese input composition on iOS. */
export function TextField(props: TextFieldProps) {
  const { label, hint, error, accessory, defaultValue, ...inputProps } = props;
  // React Native writes a changed `defaultValue` into the input, as it does a controlled value.
  const [initialValue] = useState(defaultValue);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="none" style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          defaultValue={initialValue}
          keyboardAppearance="dark"
          placeholderTextColor={tones.muted}
          autoComplete="off"
          {...inputProps}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
        />
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: spacing.sm + 2, textAlignVertical: 'top' },
});
