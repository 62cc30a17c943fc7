import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  HONG_KONG_TIME_ZONE,
  toCalendarDate,
  toClockTime,
  toInstant,
} from '@sampan/domain/time/hongKongTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLocale } from '../config/i18n';
import { Button } from './Button';
import { FieldButton } from './Field';
import { Sheet, SheetBody } from './Sheet';
import { useDateTimeDisplay, type DateTimeInputProps } from './useDateTimeDisplay';

/** Opens the platform's date or time picker, in Hong Kong time. */
export function DateTimeInput({ label, mode, value, onChange, disabled }: DateTimeInputProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const display = useDateTimeDisplay({ mode, value });
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const isDate = mode === 'date';

  const commitSelection = (selected: Date) => {
    setSheetValue(null);
    onChange(isDate ? toCalendarDate(selected.getTime()) : toClockTime(selected.getTime()));
  };

  const openPicker = () => {
    const today = toCalendarDate(Date.now());
    const initialValue = new Date(
      isDate ? toInstant(value ?? today, '12:00') : toInstant(today, value ?? '09:00'),
    );
    if (Platform.OS !== 'android') return setSheetValue(initialValue);
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: true,
      timeZoneName: HONG_KONG_TIME_ZONE,
      onValueChange: (_event, selected) => commitSelection(selected),
    });
  };

  return (
    <>
      <FieldButton label={label} {...display} disabled={disabled} onPress={openPicker} />
      {sheetValue && (
        <Sheet title={label} onClose={() => setSheetValue(null)}>
          <SheetBody
            footer={<Button label={t('common.done')} onPress={() => commitSelection(sheetValue)} />}
          >
            <DateTimePicker
              mode={mode}
              value={sheetValue}
              display={isDate ? 'inline' : 'spinner'}
              locale={locale === 'en' ? 'en-GB' : 'zh-Hant-HK'}
              themeVariant="dark"
              timeZoneName={HONG_KONG_TIME_ZONE}
              onValueChange={(_event, selected) => setSheetValue(selected)}
            />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
