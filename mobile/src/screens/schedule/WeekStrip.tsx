import { DAYS_PER_WEEK } from '@sampan/domain/time/calendar';
import { addCalendarDays, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { DayTile } from '../../components/DayTile';
import { Column, Row } from '../../components/Layout';
import { PeriodStepper } from '../../components/PeriodStepper';
import { useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation } from '../../navigation/routeTypes';

interface WeekStripProps {
  days: readonly { date: CalendarDate; entries: readonly unknown[] }[];
  selectedDate: CalendarDate;
  /** Null selects today, and keeps following it past midnight. */
  onSelect: (date: CalendarDate | null) => void;
  onOpenDay: (date: CalendarDate) => void;
}

export function WeekStrip({ days, selectedDate, onSelect, onOpenDay }: WeekStripProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const today = useToday();

  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <PeriodStepper
            title={formatDate(selectedDate, 'monthAndYear')}
            previousLabel={t('schedule.previousWeek')}
            nextLabel={t('schedule.nextWeek')}
            onStep={(direction) =>
              onSelect(addCalendarDays(selectedDate, direction * DAYS_PER_WEEK))
            }
          />
        </Column>
        <Button
          variant="secondary"
          label={t('common.dates.today')}
          onPress={() => onSelect(null)}
        />
        <IconButton
          icon="add"
          variant="primary"
          label={t('schedule.add')}
          onPress={() => navigation.navigate('ScheduleCreate', { date: selectedDate })}
        />
      </Row>
      <View role="radiogroup" style={styles.days}>
        {days.map(({ date, entries: { length: count } }) => (
          <DayTile
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            markerLabel={count > 0 ? t('schedule.entryCount', { count }) : undefined}
            onPress={() => onOpenDay(date)}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: 3 },
});
