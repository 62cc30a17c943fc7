import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'isInvalid'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox aria-label={label} isInvalid={error !== undefined} {...inputProps} />
    </Field>
  );
}
