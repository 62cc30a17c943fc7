import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordId, RecordList } from '../../components/RecordList';
import type { useFollowUpList } from '../../store/followUps';
import { OlderRecordsFooter } from '../shared/recordStates';
import { FollowUpRow } from './FollowUpRow';

type PagedFollowUps = ReturnType<typeof useFollowUpList>;

const renderRow = ({ item }: { item: FollowUp }) => <FollowUpRow followUp={item} />;

export function useFollowUpCountText({ followUps: { length }, older }: PagedFollowUps): string {
  const { t } = useTranslation();
  return older.status === 'complete'
    ? t('followUps.count', { count: length })
    : t('followUps.partialCount', { shownCount: length });
}

interface FollowUpListProps {
  list: PagedFollowUps;
  header: ReactElement;
  /** Shown only once it is certain that no older follow-up matches. */
  emptyState?: ReactElement;
}

export function FollowUpList({
  list: { followUps, older },
  header,
  emptyState,
}: FollowUpListProps) {
  return (
    <RecordList
      data={followUps}
      renderItem={renderRow}
      keyExtractor={getRecordId}
      onEndReached={older.status === 'hasMore' ? older.loadMore : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={<OlderRecordsFooter older={older} />}
      ListEmptyComponent={older.status === 'complete' ? emptyState : null}
    />
  );
}
