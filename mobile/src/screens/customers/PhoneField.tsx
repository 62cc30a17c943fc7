import { formatPhone } from '@sampan/domain/phone/formatPhone';
import { normalizePhone } from '@sampan/domain/phone/normalizePhone';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../shared/formFields';

/** Shows the number that will be stored while it is being typed. */
export function PhoneField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const phone = normalizePhone(useWatch({ control: props.control, name: props.name }) ?? '');
  const hint = phone ? t('customers.storedPhone', { phone: formatPhone(phone) }) : undefined;
  return <FormTextField {...props} inputMode="tel" hint={hint} />;
}
