import type { FollowUpFilters } from '@sampan/domain/follow-ups/filters';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { RecordList } from '../../components/RecordList';
import { StateView } from '../../components/StateView';
import { spacing } from '../../config/theme';
import { useFollowUpList } from '../../store/followUps';
import { useTable } from '../../store/records';
import { CustomerRow } from '../customers/CustomerRow';
import { FollowUpList, useFollowUpCountText } from '../follow-ups/FollowUpList';
import { useOpenedDrillDown } from './useDrillDown';

function ListTitle({ title, countText }: { title: string; countText: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
      {title} · {countText}
    </AppText>
  );
}

function CustomerRecords({ title, customerIds }: { title: string; customerIds: string[] }) {
  const { t } = useTranslation();
  const table = useTable('customers');
  const customers = customerIds.flatMap((id) => table.get(id) ?? []);
  return (
    <RecordList
      data={customers}
      renderItem={({ item }) => <CustomerRow customer={item} />}
      ListHeaderComponent={
        <ListTitle title={title} countText={t('customers.count', { count: customers.length })} />
      }
    />
  );
}

function FollowUpRecords({
  title,
  followUpFilters,
}: {
  title: string;
  followUpFilters: FollowUpFilters;
}) {
  const list = useFollowUpList(followUpFilters);
  return (
    <FollowUpList
      list={list}
      header={<ListTitle title={title} countText={useFollowUpCountText(list)} />}
    />
  );
}

export function InsightRecordsScreen() {
  const { t } = useTranslation();
  const drillDown = useOpenedDrillDown();
  if (!drillDown) return <StateView icon="stats-chart" title={t('common.notFound')} />;
  return 'customerIds' in drillDown ? (
    <CustomerRecords {...drillDown} />
  ) : (
    <FollowUpRecords {...drillDown} />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
