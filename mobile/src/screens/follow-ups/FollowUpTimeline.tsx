import type { Customer } from '@sampan/domain/customers/schema';
import { NO_FOLLOW_UP_FILTERS } from '@sampan/domain/follow-ups/filters';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { cardStyles, DividedCard, EmptyCard, Section } from '../../components/Card';
import { layoutStyles, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useFollowUpList } from '../../store/followUps';
import { useStaffNameLookup } from '../../store/staff';
import { StageBadge, UnsentEditBadge } from '../shared/recordMarks';
import { OlderRecordsFooter } from '../shared/recordStates';
import { InsetNote, MethodLabel, NextActionStrip } from './followUpParts';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 25;

const TimelineEntry = memo(function TimelineEntry({
  followUp,
  isLatest,
}: {
  followUp: FollowUp;
  isLatest: boolean;
}) {
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  const { id, note, nextActionAt } = followUp;
  return (
    <Touchable
      testID="timeline-entry"
      onPress={() => navigation.push('FollowUpDetail', { followUpId: id })}
      style={cardStyles.dividedItem}
    >
      <Row wrap>
        <MethodLabel followUp={followUp} />
        <StageBadge stage={followUp.stage} />
        <UnsentEditBadge collection="followUps" id={id} />
      </Row>
      <Row wrap style={styles.byline}>
        <AppText variant="caption" tone="muted" numberOfLines={1} style={layoutStyles.shrink}>
          {getStaffName(followUp.staffId)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatDateTime(followUp.occurredAt)}
        </AppText>
      </Row>
      {note !== '' && <InsetNote note={note} numberOfLines={4} />}
      {isLatest && nextActionAt !== null && <NextActionStrip nextActionAt={nextActionAt} />}
    </Touchable>
  );
});

export function FollowUpTimeline({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const filters = useMemo(
    () => ({ ...NO_FOLLOW_UP_FILTERS, customerId: customer.id }),
    [customer.id],
  );
  const { followUps, older } = useFollowUpList(filters);
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const isEmpty =
    followUps.length === 0 && (older.status === 'complete' || customer.lastFollowUpId === null);

  return (
    <Section title={t('followUps.tab')}>
      {isEmpty && <EmptyCard message={t('followUps.empty')} />}
      {followUps.length > 0 && (
        <DividedCard>
          {followUps.slice(0, entryCount).map((followUp, index) => (
            <TimelineEntry key={followUp.id} followUp={followUp} isLatest={index === 0} />
          ))}
        </DividedCard>
      )}
      {followUps.length > entryCount ? (
        <Button
          variant="secondary"
          label={t('common.loadOlder')}
          onPress={() => setEntryCount(entryCount + ENTRY_COUNT_STEP)}
        />
      ) : (
        !isEmpty && <OlderRecordsFooter older={older} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  byline: { justifyContent: 'space-between', rowGap: 0 },
});
