import { isReminderActive } from '@sampan/domain/schedule/timing';
import { isManager } from '@sampan/domain/staff/policy';
import { getStartOfWeek, listWeekDates } from '@sampan/domain/time/calendar';
import { getStartOfDay, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { getRecordId } from '../../components/RecordList';
import { SectionedList } from '../../components/SectionedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SplitRow } from '../../components/SplitRow';
import { StateView } from '../../components/StateView';
import { useCurrentMinute, useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { selectEntriesOn, useOwnScheduleEntries, useScheduleEntries } from '../../store/schedule';
import { useActor } from '../../store/session/hooks';
import { useAutomaticPaging, useOlderRecords } from '../../store/useOlderRecords';
import { ListEmptyState, OlderRecordsFooter } from '../shared/recordStates';
import { StaffFilterChip } from '../shared/staffPickers';
import { EntryRow } from './EntryRow';
import { WeekStrip } from './WeekStrip';

const VIEWS = ['day', 'week'] as const;
const SCOPES = ['mine', 'allStaff'] as const;

/** Computed from the entries, so they need neither a permission nor a network. */
function InAppReminders() {
  const now = useCurrentMinute();
  return useOwnScheduleEntries()
    .filter((entry) => isReminderActive(entry, now))
    .map((entry) => <EntryRow key={entry.id} entry={entry} showsDate isReminder />);
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const actor = useActor();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('mine');
  const [staffId, setStaffId] = useState<string | null>(null);

  const selectedDate = pickedDate ?? today;
  const monday = getStartOfWeek(selectedDate);
  const entries = useScheduleEntries(scope === 'mine' ? actor.id : staffId);
  const days = useMemo(
    () => listWeekDates(monday).map((date) => ({ date, entries: selectEntriesOn(entries, date) })),
    [entries, monday],
  );
  const older = useOlderRecords('scheduleEntries', []);
  const isWeekComplete = getStartOfDay(monday) > older.completeAfter;
  useAutomaticPaging(older, !isWeekComplete);

  const openDay = (date: CalendarDate) => {
    setPickedDate(date);
    setView('day');
  };

  const header = (
    <Column gap="sm">
      <InAppReminders />
      <WeekStrip
        days={days}
        selectedDate={selectedDate}
        onSelect={setPickedDate}
        onOpenDay={openDay}
      />
      <SplitRow>
        <SegmentedControl
          options={createOptions(VIEWS, (value) => t(`schedule.views.${value}`))}
          value={view}
          onChange={setView}
        />
        {isManager(actor) && (
          <SegmentedControl
            options={createOptions(SCOPES, (value) => t(`schedule.scopes.${value}`))}
            value={scope}
            onChange={setScope}
          />
        )}
      </SplitRow>
      {scope === 'allStaff' && (
        <Row>
          <StaffFilterChip label={t('schedule.person')} value={staffId} onChange={setStaffId} />
        </Row>
      )}
      {!isWeekComplete && <OlderRecordsFooter older={older} />}
    </Column>
  );

  return (
    <SectionedList
      sections={days
        .filter(({ date }) => view === 'week' || date === selectedDate)
        .map((day) => ({ title: formatDate(day.date, 'weekdayAndDay'), items: day.entries }))}
      getKey={getRecordId}
      renderRow={(entry) => <EntryRow entry={entry} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isWeekComplete ? (
          <ListEmptyState collection="scheduleEntries" isFiltered={false}>
            <StateView
              icon="calendar-outline"
              title={t('schedule.empty')}
              message={t('schedule.emptyHint')}
            />
          </ListEmptyState>
        ) : null
      }
    />
  );
}
