import {
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '@sampan/domain/time/hongKongTime';
import type { Call } from '@sampan/domain/today/callList';
import { CALL_REASONS, type CallReason } from '@sampan/domain/today/callReason';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Tile } from '../../components/Tile';
import { CALL_REASON_TONES } from '../../config/valueTones';

interface ReasonTilesProps {
  calls: readonly Call[];
  selectedReason?: CallReason;
  onSelect: (reason: CallReason) => void;
}

export function ReasonTiles({ calls, selectedReason, onSelect }: ReasonTilesProps) {
  const { t } = useTranslation();
  return CALL_REASONS.map((reason) => (
    <Tile
      key={reason}
      figure={calls.filter((call) => call.reason === reason).length}
      caption={t(`today.reasons.${reason}`)}
      tone={CALL_REASON_TONES[reason]}
      isSelected={reason === selectedReason}
      onPress={() => onSelect(reason)}
    />
  ));
}

export function CallReasonText({ call, today }: { call: Call; today: CalendarDate }) {
  const { t } = useTranslation();
  const count = countDaysBetween(toCalendarDate(call.waitingSince), today);
  const texts = {
    overdue: t('today.overdueBy', { count }),
    dueToday: t('today.reasons.dueToday'),
    goingCold: t('today.notReachedFor', { count }),
  };
  return (
    <AppText variant="label" tone={CALL_REASON_TONES[call.reason]}>
      {texts[call.reason]}
    </AppText>
  );
}
