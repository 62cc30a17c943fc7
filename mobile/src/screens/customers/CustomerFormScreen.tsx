import { canManageCustomer } from '@sampan/domain/customers/policy';
import {
  createBlankCustomerFields,
  customerFieldsSchema,
  type Customer,
  type CustomerFields,
} from '@sampan/domain/customers/schema';
import {
  hasFields,
  pickChangedFields,
  pickSchemaFields,
} from '@sampan/domain/edits/pickChangedFields';

import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { CustomerFormFields } from './CustomerFormFields';

export function CustomerCreateScreen() {
  const navigation = useAppNavigation();
  const { engine, actor } = useSession();
  const isOpenedFromPicker = useRouteParams<'CustomerCreate'>()?.source === 'picker';
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: 'customer/new',
    schema: customerFieldsSchema,
    initialValues: createBlankCustomerFields(actor.id),
  });

  const createCustomer = async (fields: CustomerFields) => {
    const recordId = generateId();
    await engine.submitEdit({ kind: 'customer.create', recordId, fields }, fields.name);
    clearDraft();
    if (isOpenedFromPicker) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId: recordId });
  };

  return (
    <FormScreen form={form} onSubmit={createCustomer} isDraftRestored={isDraftRestored}>
      <CustomerFormFields form={form} canAssign />
    </FormScreen>
  );
}

function CustomerEditForm({ customer }: { customer: Customer }) {
  const navigation = useAppNavigation();
  const { engine, actor } = useSession();
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `customer/${customer.id}`,
    schema: customerFieldsSchema,
    initialValues: pickSchemaFields(customerFieldsSchema, customer),
  });

  const updateCustomer = async (fields: CustomerFields) => {
    const changes = pickChangedFields(initialValues, fields);
    if (hasFields(changes)) {
      await engine.submitEdit(
        { kind: 'customer.update', recordId: customer.id, changes },
        fields.name,
      );
    }
    clearDraft();
    // An owner who has given the customer away can no longer open its detail.
    if (engine.getState().tables.customers.has(customer.id)) navigation.goBack();
    else navigation.popToTop();
  };

  return (
    <FormScreen form={form} onSubmit={updateCustomer} isDraftRestored={isDraftRestored}>
      <CustomerFormFields
        form={form}
        customer={customer}
        canAssign={canManageCustomer(actor, customer)}
      />
    </FormScreen>
  );
}

export function CustomerEditScreen() {
  const { customerId } = useRouteParams<'CustomerEdit'>();
  const customer = useLastDefined(useRecord('customers', customerId));
  if (!customer) return <MissingRecordView collection="customers" id={customerId} />;
  return <CustomerEditForm customer={customer} />;
}
