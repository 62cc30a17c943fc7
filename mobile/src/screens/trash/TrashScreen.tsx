import { isManager } from '@sampan/domain/staff/policy';
import {
  eraseCustomerContract,
  listDeletedCustomersContract,
  restoreCustomerContract,
  type DeletedCustomer,
} from '@sampan/domain/trash/api';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Column, Row } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { LoadingView, StateView } from '../../components/StateView';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import { useSession, useSyncState } from '../../store/session/hooks';
import { useStaffNameLookup } from '../../store/staff';
import { useRemoteValue } from '../../store/useRemoteValue';
import { useAction } from '../shared/useAction';

function DeletedCustomerCard({
  customer,
  onRemoved,
}: {
  customer: DeletedCustomer;
  onRemoved: () => void;
}) {
  const { t } = useTranslation();
  const { callFunction, actor } = useSession();
  const { formatDate, formatDateTime } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  const confirm = useConfirm();
  const { id: customerId, name, company } = customer;

  const restoration = useAction(async () => {
    await callFunction(restoreCustomerContract, { customerId });
    showToast(t('trash.restored', { name }));
    onRemoved();
  });
  const erasure = useAction(async () => {
    const confirmation = {
      title: t('trash.eraseTitle', { name }),
      message: t('trash.eraseMessage'),
      confirmLabel: t('trash.erase'),
      isDestructive: true,
    };
    if (!(await confirm(confirmation))) return;
    await callFunction(eraseCustomerContract, { customerId });
    showToast(t('trash.erased'));
    onRemoved();
  });

  return (
    <Card testID="deleted-customer">
      <Column gap="xs">
        <AppText variant="title">{name}</AppText>
        {company !== null && <AppText tone="secondary">{company}</AppText>}
        <AppText variant="caption" tone="muted">
          {t('trash.deletedBy', {
            name: getStaffName(customer.deletedBy),
            time: formatDateTime(customer.deletedAt),
          })}
        </AppText>
        <AppText variant="label" tone="warning">
          {t('trash.keptUntil', { date: formatDate(customer.purgeAt) })}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          fill
          icon="arrow-undo"
          label={t('trash.restore')}
          isBusy={restoration.isBusy}
          onPress={restoration.run}
        />
        {isManager(actor) && (
          <Button
            fill
            variant="dangerTint"
            label={t('trash.erase')}
            isBusy={erasure.isBusy}
            onPress={erasure.run}
          />
        )}
      </Row>
    </Card>
  );
}

export function TrashScreen() {
  const { t } = useTranslation();
  const { callFunction } = useSession();
  // The server's list lacks a deletion that is still in the queue.
  const hasUnsentDeletion = useSyncState(({ pendingEntries }) =>
    pendingEntries.some(({ edit }) => edit.payload.kind === 'customer.delete'),
  );
  const {
    status,
    value: customers,
    reload,
  } = useRemoteValue(
    useCallback(
      async () =>
        hasUnsentDeletion ? undefined : callFunction(listDeletedCustomersContract, null),
      [callFunction, hasUnsentDeletion],
    ),
  );

  if (status === 'offline')
    return <StateView icon="cloud-offline-outline" title={t('errors.needsConnection')} />;
  if (status === 'failed') {
    return (
      <StateView icon="warning-outline" title={t('errors.unexpected')}>
        <Button label={t('common.retry')} onPress={reload} />
      </StateView>
    );
  }
  if (!customers) return <LoadingView />;

  return (
    <RecordList
      data={customers}
      keyExtractor={getRecordId}
      renderItem={({ item }) => (
        <DeletedCustomerCard key={item.id} customer={item} onRemoved={reload} />
      )}
      ListEmptyComponent={
        <StateView icon="trash-outline" title={t('trash.empty')} message={t('trash.hint')} />
      }
    />
  );
}
