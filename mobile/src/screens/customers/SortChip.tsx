import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { createOptions } from '../../components/options';
import { OptionSheet } from '../../components/OptionSheet';
import { CUSTOMER_SORT_ORDERS, type CustomerSortOrder } from '../../store/customers';

interface SortChipProps {
  value: CustomerSortOrder;
  onChange: (sortOrder: CustomerSortOrder) => void;
}

export const SortChip = memo(function SortChip({ value, onChange }: SortChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('customers.sort');
  const isDefault = value === 'newest';
  return (
    <>
      <Chip
        label={
          isDefault
            ? label
            : t('common.labelledValue', { label, value: t(`customers.sortOrders.${value}`) })
        }
        trailingIcon="swap-vertical"
        isSelected={!isDefault}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={createOptions(CUSTOMER_SORT_ORDERS, (order) =>
            t(`customers.sortOrders.${order}`),
          )}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
