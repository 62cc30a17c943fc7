import type { Customer } from '@sampan/domain/customers/schema';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Divider, Row } from '../../components/Layout';
import { OptionRow } from '../../components/OptionSheet';
import { getRecordId, RecordList } from '../../components/RecordList';
import { ScreenFooter } from '../../components/ScrollScreen';
import { NoMatchView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCustomerSelection } from '../../store/handOver';
import { useStaffNameLookup } from '../../store/staff';

interface CustomerSelectionListProps {
  customers: readonly Customer[];
  header: ReactElement;
}

/** The Customers list with a checkbox on each row. The selection outlasts changes of filter. */
export function CustomerSelectionList({ customers, header }: CustomerSelectionListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStaffName = useStaffNameLookup();
  const { selectedIds, setSelectedIds } = useCustomerSelection();
  const selection = useMemo(() => new Set(selectedIds), [selectedIds]);

  const toggleCustomer = (customerId: string) =>
    setSelectedIds(
      selection.has(customerId)
        ? [...selection].filter((id) => id !== customerId)
        : [...selection, customerId],
    );

  return (
    <>
      <RecordList
        data={customers}
        keyExtractor={getRecordId}
        renderItem={({ item: { id, name, company, ownerId } }) => (
          <OptionRow
            isMultiple
            option={{
              value: id,
              label: name,
              detail: [getStaffName(ownerId), company].filter(Boolean).join(' · '),
            }}
            isSelected={selection.has(id)}
            onPress={() => toggleCustomer(id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatchView />}
      />
      <ScreenFooter>
        <Row wrap>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setSelectedIds(undefined)}
          />
          <Button
            variant="secondary"
            label={t('handOver.selectAll')}
            onPress={() =>
              setSelectedIds([...new Set([...selection, ...customers.map(getRecordId)])])
            }
          />
          <Button
            fill
            label={t('handOver.handOverCount', { selectedCount: selection.size })}
            disabled={selection.size === 0}
            onPress={() => navigation.navigate('HandOver', { source: 'selection' })}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
