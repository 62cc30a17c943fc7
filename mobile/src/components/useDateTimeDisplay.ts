import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../config/dateFormat';
import { useToday } from './useToday';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A `CalendarDate` or a `ClockTime`, according to `mode`. */
  value: string | null;
  onChange: (value: string) => void;
  disabled?: boolean;
}

/** What the input shows on every platform while it is not being edited. */
export function useDateTimeDisplay({ mode, value }: Pick<DateTimeInputProps, 'mode' | 'value'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const currentYear = useToday().slice(0, 4);
  const dateStyle = value?.startsWith(currentYear) ? 'weekdayAndDay' : 'withWeekday';
  const text = value && mode === 'date' ? formatDate(value, dateStyle) : value;
  return {
    text: text ?? t('common.dates.pickDate'),
    isPlaceholder: value === null,
    icon: mode === 'date' ? 'calendar-outline' : 'time-outline',
  } as const;
}
