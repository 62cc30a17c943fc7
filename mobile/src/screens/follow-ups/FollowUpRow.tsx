import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { getFirstLine } from '@sampan/domain/follow-ups/summary';
import { memo } from 'react';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { layoutStyles, Row } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { StageBadge, UnsentEditBadge } from '../shared/recordMarks';
import { MethodLabel } from './followUpParts';

export const FollowUpRow = memo(function FollowUpRow({ followUp }: { followUp: FollowUp }) {
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const customer = useRecord('customers', followUp.customerId);

  return (
    <PressableCard
      testID="follow-up-row"
      onPress={() => navigation.navigate('FollowUpDetail', { followUpId: followUp.id })}
    >
      <Row>
        <AppText variant="title" numberOfLines={1} style={layoutStyles.fill}>
          {customer?.name}
        </AppText>
        <StageBadge stage={followUp.stage} />
      </Row>
      {followUp.note !== '' && (
        <AppText tone="secondary" numberOfLines={1}>
          {getFirstLine(followUp.note)}
        </AppText>
      )}
      <Row wrap>
        <MethodLabel followUp={followUp} />
        <AppText variant="caption" tone="muted">
          {formatDateTime(followUp.occurredAt)}
        </AppText>
        <UnsentEditBadge collection="followUps" id={followUp.id} />
      </Row>
    </PressableCard>
  );
});
