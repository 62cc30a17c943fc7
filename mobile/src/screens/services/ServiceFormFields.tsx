import { canEditCustomer } from '@sampan/domain/customers/policy';
import { hasValidDates, isDueDateLocked } from '@sampan/domain/service-records/rules';
import {
  SERVICE_STATUSES,
  SERVICE_TYPES,
  serviceFieldsSchema,
  type ServiceStatus,
} from '@sampan/domain/service-records/schema';
import { selectedIdSchema } from '@sampan/domain/validation/fields';
import { encodeValidationMessage } from '@sampan/domain/validation/messages';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { ChipField } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { createOptions } from '../../components/options';
import { PickerField } from '../../components/PickerField';
import { SwitchRow } from '../../components/SwitchRow';
import { useRecord, useTable } from '../../store/records';
import { CustomerField } from '../shared/customerPickers';
import { FormField, FormTextField } from '../shared/formFields';
import { StaffField } from '../shared/staffPickers';

export const serviceFormSchema = serviceFieldsSchema
  .extend({ customerId: selectedIdSchema })
  .refine(hasValidDates, { path: ['dueDate'], message: encodeValidationMessage('dueBeforeStart') });

export type ServiceFormValues = z.infer<typeof serviceFormSchema>;

export function StatusField(props: {
  value: ServiceStatus;
  onChange: (status: ServiceStatus) => void;
}) {
  const { t } = useTranslation();
  const options = createOptions(SERVICE_STATUSES, (status) => t(`services.statuses.${status}`));
  return <ChipField {...props} label={t('services.fields.status')} options={options} />;
}

interface ServiceFormFieldsProps {
  form: UseFormReturn<ServiceFormValues, unknown, ServiceFormValues>;
  /** Undefined for a new service. */
  savedStatus?: ServiceStatus;
}

export function ServiceFormFields({ form, savedStatus }: ServiceFormFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [customerId, status] = useWatch({ control, name: ['customerId', 'status'] });
  const customer = useRecord('customers', customerId);
  const staff = useTable('staff');
  const isLocked = isDueDateLocked(savedStatus, status);
  const canSeeCustomer = (staffId: string) => {
    const member = staff.get(staffId);
    return Boolean(member && customer && canEditCustomer(member, customer));
  };

  return (
    <>
      {savedStatus === undefined && (
        <FormField control={control} name="customerId">
          {(field) => <CustomerField {...field} onChange={(id) => field.onChange(id ?? '')} />}
        </FormField>
      )}
      <FormField control={control} name="type">
        {(field) => (
          <PickerField
            {...field}
            label={t('services.fields.type')}
            options={createOptions(SERVICE_TYPES, (type) => t(`services.types.${type}`))}
          />
        )}
      </FormField>
      <FormField control={control} name="status">
        {(field) => <StatusField {...field} />}
      </FormField>
      <FormField control={control} name="startDate">
        {(field) => (
          <DateField
            {...field}
            label={t('services.fields.startDate')}
            onChange={(date) => {
              field.onChange(date);
              form.clearErrors('dueDate');
            }}
          />
        )}
      </FormField>
      <FormField control={control} name="dueDate">
        {(field) => (
          <DateField
            {...field}
            label={t('services.fields.dueDate')}
            hint={isLocked ? t('errors.reasons.dueDateLocked') : undefined}
            disabled={isLocked}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
      <FormField control={control} name="repeatsYearly">
        {(field) => (
          <SwitchRow
            {...field}
            label={t('services.fields.repeatsYearly')}
            hint={t('services.repeatsHint')}
          />
        )}
      </FormField>
      <FormField control={control} name="ownerId">
        {(field) => (
          <StaffField {...field} label={t('customers.fields.ownerId')} isOffered={canSeeCustomer} />
        )}
      </FormField>
      <FormTextField multiline control={control} name="notes" label={t('services.fields.notes')} />
    </>
  );
}
