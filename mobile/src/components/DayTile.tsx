import type { CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../config/dateFormat';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface DayTileProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  /** Draws a dot, and describes it to screen readers. */
  markerLabel?: string;
  onPress: () => void;
}

export function DayTile({ date, isToday, isSelected, markerLabel, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const captionTone = isToday ? 'accentOnTint' : 'muted';
  const labelParts = [isToday && t('common.dates.today'), formatDate(date, 'withWeekday')];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[...labelParts, markerLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <AppText
        variant="badge"
        tone={isSelected ? 'primary' : captionTone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {isToday ? t('common.dates.today') : formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatDate(date, 'day')}
      </AppText>
      {markerLabel !== undefined && <View style={styles.marker} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: tones.accent, backgroundColor: colors.primaryFill },
  marker: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: tones.warning,
  },
});
