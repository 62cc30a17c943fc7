import type { CustomerFilters } from '@sampan/domain/customers/filters';
import { LEVELS, SOURCES } from '@sampan/domain/customers/schema';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../components/FilterBar';
import { createOptions } from '../../components/options';
import { StaffFilterChip } from '../shared/staffPickers';

interface CustomerFilterChipsProps {
  filters: CustomerFilters;
  onChange: (changes: Partial<CustomerFilters>) => void;
}

export const CustomerFilterChips = memo(function CustomerFilterChips({
  filters,
  onChange,
}: CustomerFilterChipsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FilterChip
        label={t('customers.fields.source')}
        options={createOptions(SOURCES, (source) => t(`customers.sources.${source}`))}
        value={filters.source}
        onChange={(source) => onChange({ source })}
      />
      <FilterChip
        label={t('customers.fields.level')}
        options={createOptions(LEVELS, String)}
        value={filters.level}
        onChange={(level) => onChange({ level })}
      />
      {filters.scope === 'all' && (
        <StaffFilterChip
          label={t('customers.fields.ownerId')}
          value={filters.ownerId}
          onChange={(ownerId) => onChange({ ownerId })}
        />
      )}
    </>
  );
});
