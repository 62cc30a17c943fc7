import type { CustomerFilters, CustomerScope } from '@sampan/domain/customers/filters';
import { LEVELS, SOURCES, type Customer } from '@sampan/domain/customers/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { FilterBar, FilterChip } from '../../components/FilterBar';
import { Column } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCustomerList, type CustomerSortOrder } from '../../store/customers';
import { useCoverage } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { ListEmptyState } from '../shared/recordStates';
import { StaffFilterChip } from '../shared/staffPickers';
import { CustomerRow } from './CustomerRow';
import { SortChip } from './SortChip';

const NO_FILTERS = { source: null, level: null, ownerId: null };
const STAFF_SCOPES: CustomerScope[] = ['responsible', 'collaborating'];
const MANAGER_SCOPES: CustomerScope[] = ['all', ...STAFF_SCOPES];

const renderRow = ({ item }: { item: Customer }) => <CustomerRow customer={item} />;

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSeeAll = isManager(useActor());
  const { isLoaded } = useCoverage('customers');
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<CustomerSortOrder>('newest');
  const [filters, setFilters] = useState<CustomerFilters>({
    scope: canSeeAll ? 'all' : 'responsible',
    ...NO_FILTERS,
  });
  const customers = useCustomerList(filters, sortOrder, query);

  const { scope, source, level, ownerId } = filters;
  const updateFilters = (changes: Partial<CustomerFilters>) =>
    setFilters({ ...filters, ...changes });
  const clearFilters = () => {
    setQuery('');
    updateFilters(NO_FILTERS);
  };
  const openForm = () => navigation.navigate('CustomerCreate');
  const isFiltered = Boolean(query.trim() || source || level || ownerId);
  const isEmpty = isLoaded && !isFiltered && customers.length === 0;

  const header = (
    <Column gap="xs">
      <SegmentedControl
        options={createOptions(canSeeAll ? MANAGER_SCOPES : STAFF_SCOPES, (value) =>
          t(`customers.scopes.${value}`),
        )}
        value={scope}
        onChange={(value) => updateFilters({ scope: value, ownerId: null })}
      />
      <FilterBar
        resultSummary={
          isLoaded
            ? t('customers.count', { count: customers.length })
            : t('customers.countSoFar', { loadedCount: customers.length })
        }
        onClear={isFiltered ? clearFilters : undefined}
      >
        <FilterChip
          label={t('customers.fields.source')}
          options={createOptions(SOURCES, (value) => t(`customers.sources.${value}`))}
          value={source}
          onChange={(value) => updateFilters({ source: value })}
        />
        <FilterChip
          label={t('customers.fields.level')}
          options={createOptions(LEVELS, String)}
          value={level}
          onChange={(value) => updateFilters({ level: value })}
        />
        {scope === 'all' && (
          <StaffFilterChip
            label={t('customers.fields.ownerId')}
            value={ownerId}
            onChange={(value) => updateFilters({ ownerId: value })}
          />
        )}
        <SortChip value={sortOrder} onChange={setSortOrder} />
      </FilterBar>
    </Column>
  );

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t('customers.searchPlaceholder')}
        action={
          !isEmpty && (
            <IconButton
              icon="person-add"
              variant="primary"
              label={t('customers.add')}
              onPress={openForm}
            />
          )
        }
      />
      <RecordList
        data={customers}
        renderItem={renderRow}
        keyExtractor={getRecordId}
        scrollResetKey={query}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ListEmptyState collection="customers" isFiltered={isFiltered}>
            <StateView
              icon="people-outline"
              title={t('customers.empty')}
              message={t(
                scope === 'collaborating'
                  ? 'customers.emptyCollaboratingHint'
                  : 'customers.emptyHint',
              )}
            >
              <Button icon="add" label={t('customers.add')} onPress={openForm} />
            </StateView>
          </ListEmptyState>
        }
      />
    </>
  );
}
