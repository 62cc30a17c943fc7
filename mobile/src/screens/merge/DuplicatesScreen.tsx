import {
  findLikelyDuplicates,
  type DuplicatePair,
} from '@sampan/domain/merge/findLikelyDuplicates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { RecordList } from '../../components/RecordList';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useTable } from '../../store/records';
import { useStaffNameLookup } from '../../store/staff';
import { ListEmptyState } from '../shared/recordStates';

function PairCard({ pair: { older, newer, matchKinds } }: { pair: DuplicatePair }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStaffName = useStaffNameLookup();
  return (
    <PressableCard
      testID="duplicate-pair"
      onPress={() => navigation.navigate('Merge', { survivorId: older.id, duplicateId: newer.id })}
    >
      <Column gap="sm">
        {[older, newer].map(({ id, name, company, ownerId }) => (
          <Column key={id} gap="none">
            <AppText variant="title" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {[company, getStaffName(ownerId)].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        ))}
        <Row wrap>
          {[...matchKinds].map((kind) => (
            <Badge key={kind} label={t(`merge.matchKinds.${kind}`)} tone="warning" />
          ))}
        </Row>
      </Column>
    </PressableCard>
  );
}

export function DuplicatesScreen() {
  const { t } = useTranslation();
  const customers = useTable('customers');
  const pairs = useMemo(() => findLikelyDuplicates(customers.values()), [customers]);
  return (
    <RecordList
      data={pairs}
      keyExtractor={({ older, newer }) => `${older.id}/${newer.id}`}
      renderItem={({ item }) => <PairCard pair={item} />}
      ListEmptyComponent={
        <ListEmptyState collection="customers" isFiltered={false}>
          <StateView
            icon="git-merge-outline"
            title={t('merge.empty')}
            message={t('merge.emptyHint')}
          />
        </ListEmptyState>
      }
    />
  );
}
