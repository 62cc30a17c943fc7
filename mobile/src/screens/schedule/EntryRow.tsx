import type { ScheduleEntry } from '@sampan/domain/schedule/schema';
import { toCalendarDate, toClockTime } from '@sampan/domain/time/hongKongTime';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { getTintStyle } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useStaffNameLookup } from '../../store/staff';
import { UnsentEditBadge } from '../shared/recordMarks';

/** An entry that spans days always shows its dates. */
export function useSpanText({ start, end, allDay }: ScheduleEntry, showsDate: boolean): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateTime } = useDateFormatter();
  const allDayText = t('schedule.fields.allDay');

  if (toCalendarDate(start) === toCalendarDate(end)) {
    const timeText = allDay ? allDayText : `${toClockTime(start)} – ${formatTime(end)}`;
    return showsDate ? `${formatDate(start, 'weekdayAndDay')} ${timeText}` : timeText;
  }
  const startDate = formatDate(start, 'dayAndMonth');
  return allDay
    ? `${startDate} – ${formatDate(end, 'dayAndMonth')} ${allDayText}`
    : `${startDate} ${toClockTime(start)} – ${formatDateTime(end, 'dayAndMonth')}`;
}

interface EntryRowProps {
  entry: ScheduleEntry;
  showsDate?: boolean;
  isReminder?: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  showsDate = false,
  isReminder,
}: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownerName = useStaffNameLookup()(entry.ownerId);
  // Undefined for a participant who cannot see the customer.
  const customer = useRecord('customers', entry.customerId);

  return (
    <PressableCard
      testID={isReminder ? 'reminder' : 'entry-row'}
      style={isReminder && getTintStyle('warning')}
      onPress={() => navigation.navigate('ScheduleEntry', { entryId: entry.id })}
    >
      <Row wrap>
        {isReminder && <Badge label={t('schedule.fields.reminderMinutes')} tone="warning" />}
        <AppText variant="label" tone={isReminder ? 'warning' : 'info'}>
          {useSpanText(entry, showsDate)}
        </AppText>
        <UnsentEditBadge collection="scheduleEntries" id={entry.id} />
      </Row>
      <AppText variant="title" numberOfLines={2}>
        {entry.title || t('schedule.erasedTitle')}
      </AppText>
      {customer && (
        <AppText tone="secondary" numberOfLines={1}>
          {customer.name}
        </AppText>
      )}
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {[ownerName, entry.location].filter(Boolean).join(' · ')}
      </AppText>
    </PressableCard>
  );
});
