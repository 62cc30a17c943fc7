import { toNextActionInstant } from '@sampan/domain/follow-ups/schema';
import type { ScheduleEntryFields } from '@sampan/domain/schedule/schema';
import { DEFAULT_DURATION_MS } from '@sampan/domain/schedule/timing';
import { HOUR_MS } from '@sampan/domain/time/durations';
import { toCalendarDate, toInstant } from '@sampan/domain/time/hongKongTime';
import { calendarDateSchema } from '@sampan/domain/validation/fields';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { useCurrentMinute } from '../../components/useToday';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { useSession } from '../../store/session/hooks';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';
import { DEFAULT_REMINDER_MINUTES, EntryFormFields, entryFormSchema } from './EntryFormFields';

/** The next full hour today, or mid-morning on any other day. */
function getDefaultStart(dateParameter: string | undefined, now: number): number {
  const today = toCalendarDate(now);
  const date = calendarDateSchema.catch(today).parse(dateParameter);
  if (date !== today) return toNextActionInstant(date);
  return Math.min((Math.floor(now / HOUR_MS) + 1) * HOUR_MS, toInstant(today, '23:59'));
}

export function ScheduleCreateScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine, actor } = useSession();
  const { customerId = null, date, purpose } = useRouteParams<'ScheduleCreate'>() ?? {};
  const start = getDefaultStart(date, useCurrentMinute());
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `scheduleEntry/new/${customerId}`,
    schema: entryFormSchema,
    timeDependentFields: ['start', 'end'],
    initialValues: {
      title: purpose === 'nextAction' ? t('schedule.nextActionTitle') : '',
      start,
      end: start + DEFAULT_DURATION_MS,
      allDay: false,
      customerId,
      location: null,
      reminderMinutes: DEFAULT_REMINDER_MINUTES,
      participantIds: [],
    },
  });

  const createEntry = async (fields: ScheduleEntryFields) => {
    await engine.submitEdit(
      { kind: 'scheduleEntry.create', recordId: generateId(), fields },
      fields.title,
    );
    clearDraft();
    showToast(t('schedule.saved'));
    navigation.goBack();
    if (fields.reminderMinutes !== null) requestNotificationPermission(t('notices.title'));
  };

  return (
    <FormScreen form={form} onSubmit={createEntry} isDraftRestored={isDraftRestored}>
      <EntryFormFields form={form} ownerId={actor.id} />
    </FormScreen>
  );
}
