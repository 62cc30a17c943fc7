import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field, FieldButton, type FieldProps } from '../../components/Field';
import { DropdownChip } from '../../components/FilterBar';
import { OptionSheet } from '../../components/OptionSheet';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { searchCustomers, useSortedCustomers } from '../../store/customers';
import { useRecord } from '../../store/records';

interface CustomerChoice {
  value: string | null;
  onChange: (customerId: string | null) => void;
}

function CustomerSheet(props: CustomerChoice & { emptyLabel?: string; onClose: () => void }) {
  const { value, onChange, emptyLabel, onClose } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customers = useSortedCustomers('lastFollowUp');
  return (
    <OptionSheet<string | null>
      title={t('customers.customer')}
      options={(query) => [
        ...(emptyLabel && !query ? [{ value: null, label: emptyLabel }] : []),
        ...searchCustomers(customers, query).map(({ id, name, company, phone }) => ({
          value: id,
          label: name,
          detail: company ?? phone ?? undefined,
        })),
      ]}
      selectedValues={[value]}
      emptyState={
        <StateView
          icon="people-outline"
          title={t('customers.empty')}
          message={t('customers.emptyHint')}
        >
          <Button
            icon="add"
            label={t('customers.add')}
            onPress={() => {
              onClose();
              navigation.navigate('CustomerCreate', { source: 'picker' });
            }}
          />
        </StateView>
      }
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

type CustomerFieldProps = CustomerChoice & Omit<FieldProps, 'label'> & { isOptional?: boolean };

export function CustomerField({ value, onChange, isOptional, ...fieldProps }: CustomerFieldProps) {
  const { t } = useTranslation();
  const customer = useRecord('customers', value);
  const [isOpen, setIsOpen] = useState(false);
  const emptyLabel = isOptional ? t('common.none') : undefined;
  return (
    <Field {...fieldProps} label={t('customers.customer')}>
      <FieldButton
        label={t('customers.customer')}
        text={customer?.name ?? emptyLabel ?? t('common.choose')}
        isPlaceholder={!customer}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerSheet
          value={value}
          onChange={onChange}
          emptyLabel={emptyLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function CustomerFilterChip(choice: CustomerChoice) {
  const { t } = useTranslation();
  const customer = useRecord('customers', choice.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownChip
        label={t('customers.customer')}
        valueLabel={customer?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerSheet {...choice} emptyLabel={t('common.any')} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
