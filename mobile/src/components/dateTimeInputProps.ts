export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A `CalendarDate` or a `ClockTime`, according to `mode`. */
  value: string | null;
  onChange: (value: string) => void;
  disabled?: boolean;
}
