import { UNBOUNDED_DATE_RANGE, type DateRange } from '@sampan/domain/time/dateRange';
import { addCalendarDays, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../config/dateFormat';
import { Button } from './Button';
import { Chip, chipRowStyle } from './Chip';
import { DateField } from './DateField';
import { DropdownChip } from './FilterBar';
import { Sheet, SheetBody } from './Sheet';
import { useToday } from './useToday';

const PRESET_DAY_OFFSETS = {
  today: [0, 0],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
  next30Days: [0, 30],
} as const;

type DateRangeChipProps = PropsWithChildren<{
  label: string;
  presets: readonly (keyof typeof PRESET_DAY_OFFSETS)[];
  value: DateRange;
  onChange: (range: DateRange) => void;
}>;

/** `children` appear at the top of the sheet. */
export function DateRangeChip({ label, presets, value, onChange, children }: DateRangeChipProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { from, to } = value;

  const formatBound = (date: CalendarDate | null) => (date ? formatDate(date, 'dayAndMonth') : '…');
  const rangeLabel = from === to ? formatBound(from) : `${formatBound(from)} – ${formatBound(to)}`;
  const presetOptions = [
    { label: t('common.any'), range: UNBOUNDED_DATE_RANGE },
    ...presets.map((preset) => {
      const [fromOffset, toOffset] = PRESET_DAY_OFFSETS[preset];
      return {
        label: t(`common.dates.${preset}`),
        range: { from: addCalendarDays(today, fromOffset), to: addCalendarDays(today, toOffset) },
      };
    }),
  ];

  return (
    <>
      <DropdownChip
        label={label}
        valueLabel={from || to ? rangeLabel : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <SheetBody footer={<Button label={t('common.done')} onPress={closeSheet} />}>
            {children}
            <View style={chipRowStyle}>
              {presetOptions.map((preset) => (
                <Chip
                  key={preset.label}
                  label={preset.label}
                  isSelected={preset.range.from === from && preset.range.to === to}
                  onPress={() => {
                    onChange(preset.range);
                    closeSheet();
                  }}
                />
              ))}
            </View>
            <DateField
              label={t('common.dates.from')}
              value={from}
              onChange={(date) => onChange({ from: date, to: to && to < date ? date : to })}
              onClear={() => onChange({ from: null, to })}
            />
            <DateField
              label={t('common.dates.to')}
              value={to}
              onChange={(date) => onChange({ from: from && from > date ? date : from, to: date })}
              onClear={() => onChange({ from, to: null })}
            />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
