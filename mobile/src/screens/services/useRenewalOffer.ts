import { buildRenewal } from '@sampan/domain/service-records/rules';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import { useSession } from '../../store/session/hooks';

/** Returns a function to call after a service was completed. It offers next year's, unless that exists. */
export function useRenewalOffer() {
  const { t } = useTranslation();
  const { engine, actor } = useSession();
  const { formatDate } = useDateFormatter();
  const confirm = useConfirm();

  return async (serviceId: string, customerName: string): Promise<void> => {
    const { tables, overlay } = engine.getState();
    const service = tables.serviceRecords.get(serviceId);
    if (!service?.repeatsYearly) return;
    const ownerId =
      tables.staff.get(service.ownerId)?.active === false ? actor.id : service.ownerId;
    const renewal = buildRenewal({ ...service, ownerId });
    if (overlay.getRecord('serviceRecords', renewal.recordId)) return;

    const isAccepted = await confirm({
      title: t('services.renewTitle'),
      message: t('services.renewMessage', { date: formatDate(renewal.fields.startDate) }),
      confirmLabel: t('services.renew'),
      cancelLabel: t('common.notNow'),
    });
    if (!isAccepted) return;
    await engine.submitEdit(
      { kind: 'serviceRecord.create', customerId: service.customerId, ...renewal },
      customerName,
    );
    showToast(t('services.renewed'));
  };
}
