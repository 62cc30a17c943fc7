import { SERVICE_DATE_FIELDS, type ServiceFilters } from '@sampan/domain/service-records/filters';
import { SERVICE_STATUSES, SERVICE_TYPES } from '@sampan/domain/service-records/schema';
import { useTranslation } from 'react-i18next';

import { DateRangeChip } from '../../components/DateRangeChip';
import { FilterChip } from '../../components/FilterBar';
import { createOptions } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CustomerFilterChip } from '../shared/customerPickers';
import { StaffFilterChip } from '../shared/staffPickers';

interface ServiceFilterChipsProps {
  filters: ServiceFilters;
  onChange: (changes: Partial<ServiceFilters>) => void;
}

export function ServiceFilterChips({ filters, onChange }: ServiceFilterChipsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FilterChip
        label={t('services.typeFilter')}
        options={createOptions(SERVICE_TYPES, (type) => t(`services.types.${type}`))}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <FilterChip
        label={t('services.fields.status')}
        options={createOptions(SERVICE_STATUSES, (status) => t(`services.statuses.${status}`))}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <CustomerFilterChip
        value={filters.customerId}
        onChange={(customerId) => onChange({ customerId })}
      />
      <StaffFilterChip
        label={t('customers.fields.ownerId')}
        value={filters.ownerId}
        onChange={(ownerId) => onChange({ ownerId })}
      />
      <DateRangeChip
        label={t(`services.fields.${filters.dateField}`)}
        presets={['last30Days', 'next30Days']}
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
      >
        <SegmentedControl
          options={createOptions(SERVICE_DATE_FIELDS, (field) => t(`services.fields.${field}`))}
          value={filters.dateField}
          onChange={(dateField) => onChange({ dateField })}
        />
      </DateRangeChip>
    </>
  );
}
