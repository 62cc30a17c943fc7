import type { OwnershipEvent } from '@sampan/domain/customers/ownershipHistory';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { cardStyles, DividedCard, Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { useStaffNameLookup } from '../../store/staff';

export const OwnershipHistory = memo(function OwnershipHistory({
  events,
}: {
  events: readonly OwnershipEvent[];
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  if (events.length === 0) return null;

  const describeEvent = (event: OwnershipEvent): string => {
    switch (event.kind) {
      case 'ownerChanged':
        return t('ownership.ownerChanged', {
          previousOwner: getStaffName(event.previousOwnerId),
          owner: getStaffName(event.ownerId),
        });
      case 'collaboratorsAdded':
      case 'collaboratorsRemoved':
        return t(`ownership.${event.kind}`, {
          names: event.staffIds.map(getStaffName).join(t('common.listSeparator')),
        });
      case 'merged':
        return t('ownership.merged', { name: event.mergedName });
      case 'restored':
        return t('ownership.restored');
    }
  };

  return (
    <Section title={t('ownership.title')}>
      <DividedCard>
        {[...events].reverse().map((event, index) => (
          <Column key={index} testID="ownership-event" style={cardStyles.dividedItem}>
            <AppText>{describeEvent(event)}</AppText>
            <AppText variant="caption" tone="muted">
              {getStaffName(event.by)} · {formatDateTime(event.at)}
            </AppText>
          </Column>
        ))}
      </DividedCard>
    </Section>
  );
});
