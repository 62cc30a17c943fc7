import type { CustomerFilters } from '@sampan/domain/customers/filters';
import type { Customer } from '@sampan/domain/customers/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { FilterBar } from '../../components/FilterBar';
import { Column } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCustomerList, type CustomerSortOrder } from '../../store/customers';
import { useCustomerSelection } from '../../store/handOver';
import { useCoverage } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { CustomerSelectionList } from '../hand-over/CustomerSelectionList';
import { ExportButton } from '../export/ExportButton';
import { ListEmptyState } from '../shared/recordStates';
import { TodayBlock } from '../today/TodayBlock';
import { CustomerFilterChips } from './CustomerFilterChips';
import { CustomerRow } from './CustomerRow';
import { ScopeSwitch } from './ScopeSwitch';
import { SortChip } from './SortChip';

const NO_FILTERS = { source: null, level: null, ownerId: null };

const renderRow = ({ item }: { item: Customer }) => <CustomerRow customer={item} />;

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = isManager(useActor());
  const { isLoaded } = useCoverage('customers');
  const { selectedIds, setSelectedIds } = useCustomerSelection();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<CustomerSortOrder>('newest');
  const [filters, setFilters] = useState<CustomerFilters>({
    scope: canManage ? 'all' : 'responsible',
    ...NO_FILTERS,
  });
  const customers = useCustomerList(filters, sortOrder, query);

  const updateFilters = useCallback(
    (changes: Partial<CustomerFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );
  const clearFilters = () => {
    setQuery('');
    updateFilters(NO_FILTERS);
  };
  const openForm = () => navigation.navigate('CustomerCreate');
  const isSearching = query.trim() !== '';
  const isFiltered = isSearching || Boolean(filters.source || filters.level || filters.ownerId);
  const isEmpty = isLoaded && !isFiltered && customers.length === 0;
  const isSelecting = canManage && selectedIds !== undefined;

  const header = (
    <Column gap="xs">
      {isLoaded && !isSearching && !isEmpty && !isSelecting && <TodayBlock />}
      <ScopeSwitch scope={filters.scope} onChange={updateFilters} />
      <FilterBar
        resultSummary={
          isLoaded
            ? t('customers.count', { count: customers.length })
            : t('customers.countSoFar', { loadedCount: customers.length })
        }
        onClear={isFiltered ? clearFilters : undefined}
        actions={
          <>
            {customers.length > 0 && (
              <ExportButton list={{ collection: 'customers', filters, query }} />
            )}
            {canManage && !isEmpty && !isSelecting && (
              <IconButton
                icon="checkbox-outline"
                label={t('handOver.select')}
                onPress={() => setSelectedIds([])}
              />
            )}
          </>
        }
      >
        <CustomerFilterChips filters={filters} onChange={updateFilters} />
        <SortChip value={sortOrder} onChange={setSortOrder} />
      </FilterBar>
    </Column>
  );

  const emptyState = (
    <ListEmptyState collection="customers" isFiltered={isFiltered}>
      <StateView
        icon="people-outline"
        title={t('customers.empty')}
        message={t(
          filters.scope === 'collaborating'
            ? 'customers.emptyCollaboratingHint'
            : 'customers.emptyHint',
        )}
      >
        <Button icon="add" label={t('customers.add')} onPress={openForm} />
        <Button
          variant="text"
          label={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </StateView>
    </ListEmptyState>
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
      {isSelecting ? (
        <CustomerSelectionList customers={customers} header={header} />
      ) : (
        <RecordList
          data={customers}
          renderItem={renderRow}
          keyExtractor={getRecordId}
          query={query}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
        />
      )}
    </>
  );
}
