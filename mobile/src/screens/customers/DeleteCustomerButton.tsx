import type { Customer } from '@sampan/domain/customers/schema';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCoverage, useTable } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { useRemoteValue } from '../../store/useRemoteValue';
import { useAction } from '../shared/useAction';

/** Counts the follow-ups in the window on the device, and the older ones on the server. */
function useDeletionMessage(customerId: string): string {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { isLoaded, completeAfter } = useCoverage('followUps');
  const countOlderFollowUps = useCallback(async () => {
    if (completeAfter === null) return 0;
    return engine.countRecords('followUps', [
      ['customerId', '==', customerId],
      ['occurredAt', '<=', completeAfter],
    ]);
  }, [engine, customerId, completeAfter]);
  const remoteCount = useRemoteValue(countOlderFollowUps).value;
  const olderCount = completeAfter === null ? 0 : remoteCount;

  const heldCount = [...useTable('followUps').values()].filter(
    (followUp) =>
      followUp.customerId === customerId && followUp.occurredAt > (completeAfter ?? -Infinity),
  ).length;
  const serviceCount = [...useTable('serviceRecords').values()].filter(
    (service) => service.customerId === customerId,
  ).length;

  return t('customers.deleteMessage', {
    followUps:
      olderCount === undefined || !isLoaded
        ? t('customers.minimumFollowUpCount', { heldCount })
        : t('customers.followUpCount', { count: heldCount + olderCount }),
    services: t('customers.serviceCount', { count: serviceCount }),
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
    <Dialog
      title={t('customers.deleteTitle', { name: customer.name })}
      message={message}
      onClose={onClose}
    >
      <Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button fill variant="danger" label={t('common.delete')} onPress={deletion.run} />
    </Dialog>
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
