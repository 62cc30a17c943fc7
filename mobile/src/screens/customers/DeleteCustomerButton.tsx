import type { Customer } from '@sampan/domain/customers/schema';
import { getEqualityFilters } from '@sampan/domain/records/query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCoverage, useTable } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { useRemoteValue } from '../../store/useRemoteValue';
import { useAction } from '../shared/useAction';

/** The server counts the follow-ups when the device may not hold all of them. */
function useDeletionMessage(customerId: string): string {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { isLoaded, completeAfter } = useCoverage('followUps');
  const serverCount = useRemoteValue(
    useCallback(
      () => engine.countRecords('followUps', getEqualityFilters({ customerId, deleted: false })),
      [engine, customerId],
    ),
  ).value;

  const countHeld = (table: ReadonlyMap<string, { customerId: string }>) =>
    [...table.values()].filter((record) => record.customerId === customerId).length;
  const heldCount = countHeld(useTable('followUps'));
  const count = isLoaded && completeAfter === null ? heldCount : serverCount;

  return t('customers.deleteMessage', {
    followUps:
      count === undefined
        ? t('customers.minimumFollowUpCount', { heldCount })
        : t('customers.followUpCount', { count }),
    services: t('customers.serviceCount', { count: countHeld(useTable('serviceRecords')) }),
  });
}

function DeletionDialog({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const message = useDeletionMessage(customer.id);
  const deletion = useAction(async () => {
    onClose();
    await engine.submitEdit({ kind: 'customer.delete', recordId: customer.id }, customer.name);
    showToast(t('customers.deleted'));
    navigation.popToTop();
  });

  return (
    <ConfirmDialog
      isDestructive
      title={t('customers.deleteTitle', { name: customer.name })}
      message={message}
      confirmLabel={t('common.delete')}
      onAnswer={(isConfirmed) => (isConfirmed ? deletion.run() : onClose())}
    />
  );
}

export function DeleteCustomerButton({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerTint"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletionDialog customer={customer} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
