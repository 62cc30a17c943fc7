import { hasServiceFilter, NO_SERVICE_FILTERS } from '@sampan/domain/service-records/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { FilterBar } from '../../components/FilterBar';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { StateView } from '../../components/StateView';
import { useToday } from '../../components/useToday';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useServiceList } from '../../store/serviceRecords';
import { ExportButton } from '../export/ExportButton';
import { ListEmptyState } from '../shared/recordStates';
import { ServiceFilterChips } from './ServiceFilterChips';
import { ServiceRow } from './ServiceRow';

export function ServicesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_SERVICE_FILTERS);
  const services = useServiceList(filters, query);

  const isFiltered = query.trim() !== '' || hasServiceFilter(filters);
  const clearFilters = () => {
    setQuery('');
    setFilters(NO_SERVICE_FILTERS);
  };

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t('services.searchPlaceholder')}
        action={
          <IconButton
            icon="add"
            variant="primary"
            label={t('services.add')}
            onPress={() => navigation.navigate('ServiceCreate')}
          />
        }
      />
      <RecordList
        data={services}
        keyExtractor={getRecordId}
        renderItem={({ item }) => <ServiceRow service={item} today={today} />}
        query={query}
        ListHeaderComponent={
          <FilterBar
            resultSummary={t('services.count', { count: services.length })}
            onClear={isFiltered ? clearFilters : undefined}
            actions={
              services.length > 0 && (
                <ExportButton list={{ collection: 'serviceRecords', filters, query }} />
              )
            }
          >
            <ServiceFilterChips
              filters={filters}
              onChange={(changes) => setFilters({ ...filters, ...changes })}
            />
          </FilterBar>
        }
        ListEmptyComponent={
          <ListEmptyState collection="serviceRecords" isFiltered={isFiltered}>
            <StateView
              icon="briefcase-outline"
              title={t('services.empty')}
              message={t('services.emptyHint')}
            />
          </ListEmptyState>
        }
      />
    </>
  );
}
