import {
  addCalendarDays,
  toCalendarDate,
  toClockTime,
  toInstant,
  type CalendarDate,
  type ClockTime,
} from '@sampan/domain/time/hongKongTime';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { isDeviceOnHongKongTime } from '../config/dateFormat';
import { IconButton } from './Button';
import { ChipGroup } from './Chip';
import { DateTimeInput } from './DateTimeInput';
import { DayTile } from './DayTile';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Layout';
import { createOptions } from './options';
import { SplitRow } from './SplitRow';
import { useToday } from './useToday';

export const UPCOMING_DAY_OFFSETS = Array.from({ length: 15 }, (_, offset) => offset);
const COMMON_TIMES = ['09:30', '11:00', '14:30', '16:00', '17:30'];

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  /** The days offered as tiles, relative to today. */
  dayOffsets?: readonly number[];
  disabled?: boolean;
}

function DayStrip({
  value,
  onChange,
  dayOffsets,
}: Pick<DateFieldProps, 'value' | 'onChange' | 'dayOffsets'>) {
  const today = useToday();
  if (!dayOffsets) return null;
  const dates = dayOffsets.map((offset) => addCalendarDays(today, offset));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {dates.map((date) => (
        <Column key={date} style={styles.tile}>
          <DayTile
            date={date}
            isToday={date === today}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        </Column>
      ))}
    </ScrollView>
  );
}

export function DateField(props: DateFieldProps) {
  const { value, onChange, onClear, dayOffsets, disabled, ...fieldProps } = props;
  const { t } = useTranslation();

  return (
    <Field {...fieldProps}>
      {!disabled && <DayStrip value={value} onChange={onChange} dayOffsets={dayOffsets} />}
      <Row>
        <Column fill>
          <DateTimeInput
            mode="date"
            label={props.label}
            value={value}
            onChange={onChange}
            disabled={disabled}
          />
        </Column>
        {onClear && value !== null && !disabled && (
          <IconButton
            icon="close"
            variant="secondary"
            label={t('common.labelledValue', { label: t('common.clear'), value: props.label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}

interface InstantFieldProps extends FieldProps, Pick<DateFieldProps, 'dayOffsets'> {
  value: number;
  onChange: (instant: number) => void;
  /** The time input's accessible name. Without it only the date is offered, and the time is kept. */
  timeLabel?: string;
  offersCommonTimes?: boolean;
}

/** Edits an instant as a Hong Kong date and time. */
export function InstantField(props: InstantFieldProps) {
  const { label, value, onChange, dayOffsets, timeLabel, offersCommonTimes, ...fieldProps } = props;
  const { t } = useTranslation();
  const [date, time] = [toCalendarDate(value), toClockTime(value)];
  const changeDate = (newDate: CalendarDate) => onChange(toInstant(newDate, time));
  const changeTime = (newTime: ClockTime) => onChange(toInstant(date, newTime));
  const hasTime = timeLabel !== undefined;
  const showsTimeZone = hasTime && !isDeviceOnHongKongTime();

  return (
    <Field
      {...fieldProps}
      label={showsTimeZone ? t('common.dates.timeInHongKong', { label }) : label}
    >
      <DayStrip value={date} onChange={changeDate} dayOffsets={dayOffsets} />
      {hasTime && offersCommonTimes && (
        <ChipGroup
          label={t('common.choose')}
          options={createOptions(COMMON_TIMES, String)}
          value={time}
          onChange={changeTime}
        />
      )}
      <SplitRow weights={[3, 2]}>
        <DateTimeInput mode="date" label={label} value={date} onChange={changeDate} />
        {hasTime && (
          <DateTimeInput mode="time" label={timeLabel} value={time} onChange={changeTime} />
        )}
      </SplitRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6, paddingBottom: 4 },
  tile: { minWidth: 52 },
});
