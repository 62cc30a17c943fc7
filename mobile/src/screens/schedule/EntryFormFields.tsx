import {
  REMINDER_MINUTES,
  scheduleEntryFieldsSchema,
  type ScheduleEntryFields,
} from '@sampan/domain/schedule/schema';
import {
  getReminderTime,
  hasValidSpan,
  isOverlapping,
  normalizeSpan,
} from '@sampan/domain/schedule/timing';
import { encodeValidationMessage } from '@sampan/domain/validation/messages';
import type { TFunction } from 'i18next';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { ChipField } from '../../components/Chip';
import { InstantField, UPCOMING_DAY_OFFSETS } from '../../components/DateField';
import { createOptions } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentMinute } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { useScheduleEntries } from '../../store/schedule';
import { CustomerField } from '../shared/customerPickers';
import { FormField, FormTextField } from '../shared/formFields';
import { StaffListField } from '../shared/staffPickers';

export const DEFAULT_REMINDER_MINUTES = 15;

export const entryFormSchema = scheduleEntryFieldsSchema.refine(hasValidSpan, {
  path: ['end'],
  message: encodeValidationMessage('endBeforeStart'),
});

interface EntryFormFieldsProps {
  form: UseFormReturn<ScheduleEntryFields, unknown, ScheduleEntryFields>;
  ownerId: string;
  entryId?: string;
}

export function formatReminder(
  t: TFunction,
  minutes: ScheduleEntryFields['reminderMinutes'],
): string {
  return minutes === null
    ? t('schedule.reminderOptions.none')
    : t(`schedule.reminderOptions.before${minutes}`);
}

function useReminderHint(remindAt: number | null): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const now = useCurrentMinute();
  if (remindAt === null) return undefined;
  const time = formatDateTime(remindAt, 'weekdayAndDay');
  return t(remindAt > now ? 'schedule.ringsAt' : 'schedule.reminderPassed', { time });
}

export function EntryFormFields({ form, ownerId, entryId }: EntryFormFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [start, end, allDay, reminderMinutes] = useWatch({
    control,
    name: ['start', 'end', 'allDay', 'reminderMinutes'],
  });
  const span = normalizeSpan({ start, end, allDay });
  const reminderHint = useReminderHint(getReminderTime({ start: span.start, reminderMinutes }));
  const overlappingTitles = useScheduleEntries(ownerId)
    .filter((entry) => entry.id !== entryId && isOverlapping(entry, span))
    .map(({ title }) => title);

  const changeStart = (newStart: number) => {
    setValue('start', newStart);
    setValue('end', newStart + Math.max(0, end - start), { shouldValidate: true });
  };
  const changeAllDay = (isAllDay: boolean) => {
    setValue('allDay', isAllDay);
    setValue('reminderMinutes', isAllDay ? null : DEFAULT_REMINDER_MINUTES);
    form.clearErrors('end');
  };

  return (
    <>
      <FormTextField control={control} name="title" label={t('schedule.fields.title')} />
      <FormField control={control} name="customerId">
        {(field) => <CustomerField {...field} isOptional />}
      </FormField>
      <SwitchRow label={t('schedule.fields.allDay')} value={allDay} onChange={changeAllDay} />
      <InstantField
        label={t('schedule.fields.start')}
        timeLabel={allDay ? undefined : t('schedule.fields.startTime')}
        dayOffsets={UPCOMING_DAY_OFFSETS}
        offersCommonTimes
        value={start}
        onChange={changeStart}
      />
      <FormField control={control} name="end">
        {(field) => (
          <InstantField
            {...field}
            label={t('schedule.fields.end')}
            timeLabel={allDay ? undefined : t('schedule.fields.endTime')}
          />
        )}
      </FormField>
      {overlappingTitles.length > 0 && (
        <Callout
          tone="warning"
          message={t('schedule.overlap', {
            titles: overlappingTitles.slice(0, 3).join(t('common.listSeparator')),
          })}
        />
      )}
      <FormTextField control={control} name="location" label={t('schedule.fields.location')} />
      <FormField control={control} name="reminderMinutes">
        {(field) => (
          <ChipField
            {...field}
            label={t('schedule.fields.reminderMinutes')}
            hint={reminderHint}
            options={createOptions([null, ...REMINDER_MINUTES], (minutes) =>
              formatReminder(t, minutes),
            )}
          />
        )}
      </FormField>
      <FormField control={control} name="participantIds">
        {(field) => (
          <StaffListField
            {...field}
            label={t('schedule.fields.participantIds')}
            isOffered={(staffId) => staffId !== ownerId}
          />
        )}
      </FormField>
    </>
  );
}
