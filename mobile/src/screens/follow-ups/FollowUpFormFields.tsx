import {
  followUpFieldsSchema,
  METHODS,
  OUTCOMES,
  toNextActionInstant,
} from '@sampan/domain/follow-ups/schema';
import { stageSchema } from '@sampan/domain/follow-ups/stages';
import { isInFuture } from '@sampan/domain/time/clockSkew';
import { toCalendarDate } from '@sampan/domain/time/hongKongTime';
import { instantInputSchema, selectedIdSchema } from '@sampan/domain/validation/fields';
import { encodeValidationMessage } from '@sampan/domain/validation/messages';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { ChipField } from '../../components/Chip';
import { DateField, InstantField, UPCOMING_DAY_OFFSETS } from '../../components/DateField';
import { createOptions } from '../../components/options';
import { FormField, FormTextField } from '../shared/formFields';

export const followUpFormSchema = followUpFieldsSchema.extend({
  customerId: selectedIdSchema,
  /** Null until a stage is picked, so that the form follows the customer's current stage. */
  stage: stageSchema.nullable(),
  occurredAt: instantInputSchema.refine(
    (instant) => !isInFuture(instant, Date.now()),
    encodeValidationMessage('futureDate'),
  ),
});

export type FollowUpFormValues = z.infer<typeof followUpFormSchema>;

const RECENT_DAY_OFFSETS = [0, -1, -2, -3, -4, -5, -6];

interface NextActionFieldProps {
  value: number | null;
  onChange: (nextActionAt: number | null) => void;
}

export function NextActionField({ value, onChange }: NextActionFieldProps) {
  const { t } = useTranslation();
  return (
    <DateField
      label={t('followUps.fields.nextActionAt')}
      dayOffsets={UPCOMING_DAY_OFFSETS}
      value={value === null ? null : toCalendarDate(value)}
      onChange={(date) => onChange(toNextActionInstant(date))}
      onClear={() => onChange(null)}
    />
  );
}

interface FollowUpFormFieldsProps {
  control: Control<FollowUpFormValues, unknown, FollowUpFormValues>;
  stageField?: ReactNode;
}

export function FollowUpFormFields({ control, stageField }: FollowUpFormFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="method">
        {(field) => (
          <ChipField
            {...field}
            label={t('followUps.fields.method')}
            options={createOptions(METHODS, (method) => t(`followUps.methods.${method}`))}
          />
        )}
      </FormField>
      <FormField control={control} name="outcome">
        {(field) => (
          <ChipField
            {...field}
            label={t('followUps.fields.outcome')}
            options={createOptions(OUTCOMES, (outcome) => t(`followUps.outcomes.${outcome}`))}
          />
        )}
      </FormField>
      {stageField}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('followUps.fields.note')}
        placeholder={t('followUps.notePlaceholder')}
      />
      <FormField control={control} name="nextActionAt">
        {(field) => <NextActionField {...field} />}
      </FormField>
      <FormField control={control} name="occurredAt">
        {(field) => (
          <InstantField
            {...field}
            label={t('common.dates.date')}
            timeLabel={t('common.dates.time')}
            dayOffsets={RECENT_DAY_OFFSETS}
          />
        )}
      </FormField>
    </>
  );
}
