import {
  hasFields,
  pickChangedFields,
  pickSchemaFields,
} from '@sampan/domain/edits/pickChangedFields';
import { buildCalendarFile } from '@sampan/domain/schedule/calendarFile';
import { canEditEntry } from '@sampan/domain/schedule/policy';
import {
  scheduleEntryFieldsSchema,
  type ScheduleEntry,
  type ScheduleEntryFields,
} from '@sampan/domain/schedule/schema';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, DividedCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { shareTextFile } from '../../services/device/files/savedFiles';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { useRecord } from '../../store/records';
import { useActor, useSession } from '../../store/session/hooks';
import { useStaffNameLookup } from '../../store/staff';
import { CustomerLink } from '../shared/CustomerLink';
import { DeleteButton } from '../shared/DeleteButton';
import { FormScreen } from '../shared/FormScreen';
import { LastChangedText } from '../shared/recordMarks';
import { MissingRecordView } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { EntryFormFields, entryFormSchema, formatReminder } from './EntryFormFields';
import { useSpanText } from './EntryRow';

function EntryCustomer({ entry }: { entry: ScheduleEntry }) {
  const customer = useRecord('customers', entry.customerId);
  return customer && <CustomerLink customer={customer} />;
}

function EntryFooter({ entry }: { entry: ScheduleEntry }) {
  const { t } = useTranslation();
  const calendarExport = useAction(() =>
    shareTextFile({
      name: 'sampan-schedule.ics',
      mimeType: 'text/calendar',
      text: buildCalendarFile(entry, Date.now()),
    }),
  );
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('schedule.addToCalendar')}
        onPress={calendarExport.run}
      />
      <LastChangedText record={entry} />
    </>
  );
}

function ReadOnlyEntry({ entry }: { entry: ScheduleEntry }) {
  const { t } = useTranslation();
  const getStaffName = useStaffNameLookup();
  return (
    <ScrollScreen>
      <EntryCustomer entry={entry} />
      <Card>
        <AppText variant="name">{entry.title || t('schedule.erasedTitle')}</AppText>
        <AppText tone="info">{useSpanText(entry, true)}</AppText>
      </Card>
      <DividedCard>
        {entry.location !== null && (
          <DetailRow label={t('schedule.fields.location')} value={entry.location} />
        )}
        <DetailRow label={t('customers.fields.ownerId')} value={getStaffName(entry.ownerId)} />
        <DetailRow
          label={t('schedule.fields.participantIds')}
          value={entry.participantIds.map(getStaffName).join(t('common.listSeparator'))}
        />
        <DetailRow
          label={t('schedule.fields.reminderMinutes')}
          value={formatReminder(t, entry.reminderMinutes)}
        />
      </DividedCard>
      <Callout message={t('schedule.readOnly')} />
      <EntryFooter entry={entry} />
    </ScrollScreen>
  );
}

function EntryEditForm({ entry }: { entry: ScheduleEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const recordId = entry.id;
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `scheduleEntry/${recordId}`,
    schema: entryFormSchema,
    initialValues: pickSchemaFields(scheduleEntryFieldsSchema, entry),
  });

  const closeForm = (message: string) => {
    clearDraft();
    showToast(message);
    navigation.goBack();
  };
  const updateEntry = async (fields: ScheduleEntryFields) => {
    const span = { start: fields.start, end: fields.end, allDay: fields.allDay };
    // The span is sent whole: one person's start merged with another's end would suit neither.
    const changes = {
      ...pickChangedFields(initialValues, fields),
      ...(hasFields(pickChangedFields(initialValues, span)) && span),
    };
    if (hasFields(changes))
      await engine.submitEdit({ kind: 'scheduleEntry.update', recordId, changes }, fields.title);
    closeForm(t('schedule.saved'));
    if (fields.reminderMinutes !== null) requestNotificationPermission(t('notices.title'));
  };
  const deleteEntry = async () => {
    await engine.submitEdit({ kind: 'scheduleEntry.delete', recordId }, entry.title);
    closeForm(t('schedule.deleted'));
  };

  return (
    <FormScreen form={form} onSubmit={updateEntry} isDraftRestored={isDraftRestored}>
      <EntryCustomer entry={entry} />
      <EntryFormFields form={form} ownerId={entry.ownerId} entryId={recordId} />
      <EntryFooter entry={entry} />
      <DeleteButton
        title={t('schedule.deleteTitle')}
        message={t('schedule.deleteMessage')}
        onDelete={deleteEntry}
      />
    </FormScreen>
  );
}

export function ScheduleEntryScreen() {
  const actor = useActor();
  const { entryId } = useRouteParams<'ScheduleEntry'>();
  const entry = useLastDefined(useRecord('scheduleEntries', entryId));
  if (!entry) return <MissingRecordView collection="scheduleEntries" id={entryId} />;
  return canEditEntry(actor, entry) ? (
    <EntryEditForm entry={entry} />
  ) : (
    <ReadOnlyEntry entry={entry} />
  );
}
