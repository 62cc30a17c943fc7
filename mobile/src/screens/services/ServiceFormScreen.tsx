import {
  hasFields,
  pickChangedFields,
  pickSchemaFields,
} from '@sampan/domain/edits/pickChangedFields';
import type { ServiceRecord } from '@sampan/domain/service-records/schema';

import { useToday } from '../../components/useToday';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { useRecord, useTable } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { ServiceFormFields, serviceFormSchema, type ServiceFormValues } from './ServiceFormFields';
import { useRenewalOffer } from './useRenewalOffer';

export function ServiceCreateScreen() {
  const navigation = useAppNavigation();
  const { engine, actor } = useSession();
  const customers = useTable('customers');
  const offerRenewal = useRenewalOffer();
  const initialCustomerId = useRouteParams<'ServiceCreate'>()?.customerId ?? '';
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `service/new/${initialCustomerId}`,
    schema: serviceFormSchema,
    timeDependentFields: ['startDate'],
    initialValues: {
      customerId: initialCustomerId,
      ownerId: actor.id,
      type: 'company-secretarial',
      status: 'pending',
      startDate: useToday(),
      dueDate: null,
      notes: '',
      repeatsYearly: false,
    },
  });

  const createService = async ({ customerId, ...fields }: ServiceFormValues) => {
    const recordId = generateId();
    const customerName = customers.get(customerId)?.name ?? '';
    await engine.submitEdit(
      { kind: 'serviceRecord.create', recordId, customerId, fields },
      customerName,
    );
    clearDraft();
    if (fields.status === 'completed') await offerRenewal(recordId, customerName);
    navigation.replace('ServiceDetail', { serviceId: recordId });
  };

  return (
    <FormScreen form={form} onSubmit={createService} isDraftRestored={isDraftRestored}>
      <ServiceFormFields form={form} />
    </FormScreen>
  );
}

function ServiceEditForm({ service }: { service: ServiceRecord }) {
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const offerRenewal = useRenewalOffer();
  const customerName = useRecord('customers', service.customerId)?.name ?? '';
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `service/${service.id}`,
    schema: serviceFormSchema,
    initialValues: pickSchemaFields(serviceFormSchema, service),
  });

  const updateService = async (values: ServiceFormValues) => {
    const changes = pickChangedFields(initialValues, values);
    if (hasFields(changes)) {
      await engine.submitEdit(
        { kind: 'serviceRecord.update', recordId: service.id, changes },
        customerName,
      );
    }
    clearDraft();
    if (changes.status === 'completed') await offerRenewal(service.id, customerName);
    navigation.goBack();
  };

  return (
    <FormScreen form={form} onSubmit={updateService} isDraftRestored={isDraftRestored}>
      <ServiceFormFields form={form} savedStatus={service.status} />
    </FormScreen>
  );
}

export function ServiceEditScreen() {
  const { serviceId } = useRouteParams<'ServiceEdit'>();
  const service = useLastDefined(useRecord('serviceRecords', serviceId));
  if (!service) return <MissingRecordView collection="serviceRecords" id={serviceId} />;
  return <ServiceEditForm service={service} />;
}
