import type { Customer } from '@sampan/domain/customers/schema';
import type { Activity } from '@sampan/domain/insights/api';
import { groupCallsByOwner } from '@sampan/domain/insights/figures';
import type { Period } from '@sampan/domain/insights/periods';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { cardStyles, DividedCard, Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Tile } from '../../components/Tile';
import { useToday } from '../../components/useToday';
import { CALL_REASON_TONES } from '../../config/valueTones';
import { useStaffList } from '../../store/staff';
import { useColdAfterDays } from '../../store/today';
import { useDrillDown } from './useDrillDown';

const NEGLECT_REASONS = ['overdue', 'goingCold'] as const;

interface PeopleTableProps {
  activity: Activity;
  period: Period;
  customers: readonly Customer[];
}

export function PeopleTable({ activity, period, customers }: PeopleTableProps) {
  const { t } = useTranslation();
  const { openCustomers, openFollowUps } = useDrillDown();
  const today = useToday();
  const coldAfterDays = useColdAfterDays();
  const callsByOwnerId = useMemo(
    () => groupCallsByOwner(customers, today, coldAfterDays),
    [customers, today, coldAfterDays],
  );
  const counts = activity.followUpCountsByStaffId;
  const people = useStaffList().filter(
    ({ id, active }) => id in counts && (active || counts[id] || callsByOwnerId.has(id)),
  );

  return (
    <Section title={t('insights.byPerson')}>
      <DividedCard>
        {people.map(({ id, displayName }) => (
          <Column key={id} testID="person-row" style={cardStyles.dividedItem}>
            <AppText variant="strong">{displayName}</AppText>
            <Row>
              <Tile
                figure={counts[id] ?? 0}
                caption={t('followUps.tab')}
                tone="accentOnTint"
                onPress={() => openFollowUps(displayName, id, period)}
              />
              {NEGLECT_REASONS.map((reason) => {
                const caption = t(`today.reasons.${reason}`);
                const neglected = callsByOwnerId.get(id)?.[reason] ?? [];
                return (
                  <Tile
                    key={reason}
                    figure={neglected.length}
                    caption={caption}
                    tone={CALL_REASON_TONES[reason]}
                    onPress={() => openCustomers(`${displayName} · ${caption}`, neglected)}
                  />
                );
              })}
            </Row>
          </Column>
        ))}
      </DividedCard>
    </Section>
  );
}
