import {
  LEVELS,
  SOURCES,
  type Customer,
  type CustomerFields,
} from '@sampan/domain/customers/schema';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { createOptions } from '../../components/options';
import { PickerField } from '../../components/PickerField';
import { SplitRow } from '../../components/SplitRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDateFormatter } from '../../config/dateFormat';
import { EMAIL_INPUT_PROPS, FormField, FormTextField } from '../shared/formFields';
import { StaffField, StaffListField } from '../shared/staffPickers';
import { DuplicateWarning } from './DuplicateWarning';
import { PhoneField } from './PhoneField';

interface CustomerFormProps {
  form: UseFormReturn<CustomerFields, unknown, CustomerFields>;
  /** Undefined for a new customer. */
  customer?: Customer;
}

const EXTRA_FIELDS = ['otherName', 'otherPhone', 'wechatId', 'notes', 'noMarketingAt'] as const;

function ExtraFields({ form: { control }, customer }: CustomerFormProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <>
      <FormTextField
        control={control}
        name="otherName"
        label={t('customers.fields.otherName')}
        autoCapitalize="words"
      />
      <PhoneField control={control} name="otherPhone" label={t('customers.fields.otherPhone')} />
      <DuplicateWarning control={control} name="otherPhone" customer={customer} />
      <FormTextField
        control={control}
        name="wechatId"
        label={t('customers.fields.wechatId')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="notes" label={t('customers.fields.notes')} multiline />
      <FormField control={control} name="noMarketingAt">
        {({ value, onChange }) => (
          <SwitchRow
            label={t('customers.fields.noMarketingAt')}
            hint={
              value === null
                ? t('customers.noMarketingHint')
                : t('customers.noMarketingSince', { date: formatDate(value) })
            }
            value={value !== null}
            onChange={(isOptedOut) => onChange(isOptedOut ? Date.now() : null)}
          />
        )}
      </FormField>
    </>
  );
}

export function CustomerFormFields({
  form,
  customer,
  canAssign,
}: CustomerFormProps & { canAssign: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  const ownerId = useWatch({ control, name: 'ownerId' });
  const [showsExtraFields, setShowsExtraFields] = useState(() =>
    form.getValues(EXTRA_FIELDS).some(Boolean),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoFocus={!customer}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('customers.fields.company')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField control={control} name="phone" label={t('customers.fields.phone')} />
      <DuplicateWarning control={control} name="phone" customer={customer} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('customers.fields.email')}
      />
      <DuplicateWarning control={control} name="email" customer={customer} />
      <SplitRow>
        <FormField control={control} name="source">
          {(field) => (
            <PickerField
              {...field}
              label={t('customers.fields.source')}
              options={createOptions(SOURCES, (source) => t(`customers.sources.${source}`))}
            />
          )}
        </FormField>
        <FormField control={control} name="level">
          {(field) => (
            <PickerField
              {...field}
              label={t('customers.fields.level')}
              options={createOptions(LEVELS, String)}
            />
          )}
        </FormField>
      </SplitRow>
      <FormField control={control} name="ownerId">
        {(field) => (
          <StaffField {...field} label={t('customers.fields.ownerId')} disabled={!canAssign} />
        )}
      </FormField>
      <FormField control={control} name="collaboratorIds">
        {(field) => (
          <StaffListField
            {...field}
            label={t('customers.fields.collaboratorIds')}
            isOffered={(staffId) => staffId !== ownerId}
            disabled={!canAssign}
          />
        )}
      </FormField>
      {showsExtraFields ? (
        <ExtraFields form={form} customer={customer} />
      ) : (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={t('customers.moreFields')}
          onPress={() => setShowsExtraFields(true)}
        />
      )}
    </>
  );
}
