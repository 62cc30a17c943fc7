import { customerFieldsSchema, type Customer } from '@sampan/domain/customers/schema';
import {
  hasFields,
  pickChangedFields,
  pickSchemaFields,
} from '@sampan/domain/edits/pickChangedFields';
import { getDueState } from '@sampan/domain/service-records/rules';
import { serviceFieldsSchema, type ServiceRecord } from '@sampan/domain/service-records/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, DividedCard, Section } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { showToast } from '../../components/Toast';
import { useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { DUE_STATE_TONES } from '../../config/valueTones';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { useStaffNameLookup } from '../../store/staff';
import { PhoneField } from '../customers/PhoneField';
import { CustomerLink } from '../shared/CustomerLink';
import { DeleteButton } from '../shared/DeleteButton';
import { EMAIL_INPUT_PROPS, FormField, FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { LastChangedText, UnsentEditBadge } from '../shared/recordMarks';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { StatusField } from './ServiceFormFields';
import { useRenewalOffer } from './useRenewalOffer';

const progressSchema = serviceFieldsSchema.pick({ status: true, notes: true });
const contactSchema = customerFieldsSchema.pick({
  phone: true,
  otherPhone: true,
  email: true,
  wechatId: true,
});
const detailFormSchema = progressSchema.extend(contactSchema.shape);

type DetailFormValues = z.infer<typeof detailFormSchema>;

function ServiceSummary({ service }: { service: ServiceRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  const dueState = getDueState(service, useToday());
  return (
    <>
      {dueState && (
        <Callout tone={DUE_STATE_TONES[dueState]} message={t(`services.dueStates.${dueState}`)} />
      )}
      <Section
        title={t(`services.types.${service.type}`)}
        action={
          <Button
            variant="text"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ServiceEdit', { serviceId: service.id })}
          />
        }
      >
        <DividedCard>
          <DetailRow label={t('services.fields.startDate')} value={formatDate(service.startDate)} />
          <DetailRow
            label={t('services.fields.dueDate')}
            value={service.dueDate ? formatDate(service.dueDate) : t('common.none')}
          />
          <DetailRow label={t('customers.fields.ownerId')} value={getStaffName(service.ownerId)} />
        </DividedCard>
      </Section>
      {service.repeatsYearly && (
        <Callout icon="repeat" message={t('services.fields.repeatsYearly')} />
      )}
      <UnsentEditBadge collection="serviceRecords" id={service.id} />
    </>
  );
}

interface ServiceDetailProps {
  service: ServiceRecord;
  customer: Customer;
  savedValues: DetailFormValues;
  isRemount: boolean;
}

function ServiceDetail({ service, customer, savedValues, isRemount }: ServiceDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const offerRenewal = useRenewalOffer();
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `serviceDetail/${service.id}`,
    schema: detailFormSchema,
    initialValues: savedValues,
  });
  const { control } = form;

  const saveChanges = async ({ status, notes, ...contact }: DetailFormValues) => {
    const serviceChanges = pickChangedFields(savedValues, { status, notes });
    const contactChanges = pickChangedFields(savedValues, contact);
    if (hasFields(serviceChanges)) {
      await engine.submitEdit(
        { kind: 'serviceRecord.update', recordId: service.id, changes: serviceChanges },
        customer.name,
      );
    }
    if (hasFields(contactChanges)) {
      await engine.submitEdit(
        { kind: 'customer.update', recordId: customer.id, changes: contactChanges },
        customer.name,
      );
    }
    clearDraft();
    showToast(t('common.saved'));
    if (serviceChanges.status === 'completed') await offerRenewal(service.id, customer.name);
  };
  const deleteService = async () => {
    await engine.submitEdit({ kind: 'serviceRecord.delete', recordId: service.id }, customer.name);
    clearDraft();
    showToast(t('services.deleted'));
    navigation.goBack();
  };

  return (
    <FormScreen form={form} onSubmit={saveChanges} isDraftRestored={isDraftRestored && !isRemount}>
      <CustomerLink customer={customer} />
      <ServiceSummary service={service} />
      <FormField control={control} name="status">
        {(field) => <StatusField {...field} />}
      </FormField>
      <FormTextField multiline control={control} name="notes" label={t('services.fields.notes')} />
      <Section title={t('services.contact')}>
        <Card>
          <PhoneField control={control} name="phone" label={t('customers.fields.phone')} />
          <PhoneField
            control={control}
            name="otherPhone"
            label={t('customers.fields.otherPhone')}
          />
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('customers.fields.email')}
          />
          <FormTextField
            control={control}
            name="wechatId"
            label={t('customers.fields.wechatId')}
            autoCapitalize="none"
          />
        </Card>
      </Section>
      <LastChangedText record={service} />
      <DeleteButton
        title={t('services.deleteTitle')}
        message={t('services.deleteMessage')}
        onDelete={deleteService}
      />
    </FormScreen>
  );
}

function LiveServiceDetail({
  service,
  customer,
}: Pick<ServiceDetailProps, 'service' | 'customer'>) {
  const savedValues = {
    ...pickSchemaFields(progressSchema, service),
    ...pickSchemaFields(contactSchema, customer),
  };
  const key = JSON.stringify(savedValues);
  const [firstKey] = useState(key);
  // The inputs are uncontrolled, so new saved values remount them. The draft carries typed text over.
  return (
    <ServiceDetail
      key={key}
      isRemount={key !== firstKey}
      service={service}
      customer={customer}
      savedValues={savedValues}
    />
  );
}

export function ServiceDetailScreen() {
  const { serviceId } = useRouteParams<'ServiceDetail'>();
  const service = useLastDefined(useRecord('serviceRecords', serviceId));
  const customer = useLastDefined(useRecord('customers', service?.customerId));
  if (!service || !customer)
    return <MissingRecordView collection="serviceRecords" id={serviceId} />;
  return <LiveServiceDetail service={service} customer={customer} />;
}
