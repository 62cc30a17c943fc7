import { decodeValidationMessage } from '@sampan/domain/validation/messages';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';

interface FieldBinding<Input extends FieldValues, Name extends FieldPath<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Translated. */
  error: string | undefined;
}

function useBoundField<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  binding: FieldBinding<Input, Name, Output>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const issue = fieldState.error && decodeValidationMessage(fieldState.error.message ?? '');
  return { ...field, error: issue && t(`errors.validation.${issue.code}`, { limit: issue.limit }) };
}

/** Connects any control that takes `value`, `onChange` and `error` to a form field. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  children,
  ...binding
}: FieldBinding<Input, Name, Output> & {
  children: (field: BoundField<FieldPathValue<Input, Name>>) => ReactNode;
}) {
  const { value, onChange, error } = useBoundField(binding);
  return children({ value, onChange, error });
}

export type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps &
  FieldBinding<Input, FieldPath<Input>, Output>;

export function FormTextField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
) {
  const { control, name, ...textFieldProps } = props;
  const { value, onChange, onBlur, ref, error } = useBoundField({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      defaultValue={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
