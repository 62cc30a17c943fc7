import type { Level } from '@sampan/domain/customers/schema';
import type { Stage } from '@sampan/domain/follow-ups/stages';
import type { RecordKey } from '@sampan/domain/records/writes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { layoutStyles, Row } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { LEVEL_TONES, STAGE_TONES } from '../../config/valueTones';
import { useHasUnsentEdit } from '../../store/records';
import { useStaffNameLookup } from '../../store/staff';

export const LevelBadge = memo(function LevelBadge({ level }: { level: Level }) {
  const { t } = useTranslation();
  return <Badge label={t('customers.levelBadge', { level })} tone={LEVEL_TONES[level]} />;
});

export const StageBadge = memo(function StageBadge({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return <Badge label={t(`followUps.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
});

export function NoMarketingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('customers.fields.noMarketingAt')} tone="danger" />;
}

export function UnsentEditBadge({ collection, id }: RecordKey) {
  const { t } = useTranslation();
  if (!useHasUnsentEdit(collection, id)) return null;
  return (
    <Row>
      <Badge label={t('sync.waitingBadge')} tone="warning" />
    </Row>
  );
}

export function LastChangedText({ record }: { record: { updatedAt: number; updatedBy: string } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const name = useStaffNameLookup()(record.updatedBy);
  return (
    <AppText variant="caption" tone="muted" style={layoutStyles.centeredText}>
      {t('common.lastChanged', { name, time: formatDateTime(record.updatedAt) })}
    </AppText>
  );
}
