import {
  getFollowUpQueryFilters,
  NO_FOLLOW_UP_FILTERS,
  type FollowUpFilters,
} from '@sampan/domain/follow-ups/filters';
import { METHODS } from '@sampan/domain/follow-ups/schema';
import { STAGES } from '@sampan/domain/follow-ups/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateRangeChip } from '../../components/DateRangeChip';
import { FilterBar, FilterChip } from '../../components/FilterBar';
import { Column } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useFollowUpList } from '../../store/followUps';
import { useActor } from '../../store/session/hooks';
import { ExportButton } from '../export/ExportButton';
import { CustomerFilterChip } from '../shared/customerPickers';
import { ListEmptyState } from '../shared/recordStates';
import { FollowUpList, useFollowUpCountText } from './FollowUpList';

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const [filters, setFilters] = useState(NO_FOLLOW_UP_FILTERS);
  const list = useFollowUpList(filters);

  const updateFilters = (changes: Partial<FollowUpFilters>) =>
    setFilters({ ...filters, ...changes });
  const isFiltered = getFollowUpQueryFilters(filters).length > 0;
  const countText = useFollowUpCountText(list);

  const header = (
    <Column gap="xs">
      <Button
        icon="add"
        label={t('followUps.add')}
        onPress={() => navigation.navigate('FollowUpCreate')}
      />
      <FilterBar
        resultSummary={countText}
        onClear={isFiltered ? () => setFilters(NO_FOLLOW_UP_FILTERS) : undefined}
        actions={
          list.followUps.length > 0 && <ExportButton list={{ collection: 'followUps', filters }} />
        }
      >
        <FilterChip
          label={t('followUps.fields.stage')}
          options={createOptions(STAGES, (stage) => t(`followUps.stages.${stage}`))}
          value={filters.stage}
          onChange={(stage) => updateFilters({ stage })}
        />
        <FilterChip
          label={t('followUps.fields.method')}
          options={createOptions(METHODS, (method) => t(`followUps.methods.${method}`))}
          value={filters.method}
          onChange={(method) => updateFilters({ method })}
        />
        <DateRangeChip
          label={t('common.dates.date')}
          presets={['today', 'last7Days', 'last30Days']}
          value={filters.dateRange}
          onChange={(dateRange) => updateFilters({ dateRange })}
        />
        <CustomerFilterChip
          value={filters.customerId}
          onChange={(customerId) => updateFilters({ customerId })}
        />
        <Chip
          role="checkbox"
          label={t('followUps.mineOnly')}
          isSelected={filters.staffId !== null}
          onPress={() => updateFilters({ staffId: filters.staffId ? null : actor.id })}
        />
      </FilterBar>
    </Column>
  );

  const emptyState = (
    <ListEmptyState collection="followUps" isFiltered={isFiltered}>
      <StateView
        icon="chatbubbles-outline"
        title={t('followUps.empty')}
        message={t('followUps.emptyHint')}
      />
    </ListEmptyState>
  );

  return <FollowUpList list={list} header={header} emptyState={emptyState} />;
}
