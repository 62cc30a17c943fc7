import type { Customer } from '@sampan/domain/customers/schema';
import {
  listConflictingFields,
  mergeCustomersContract,
  mergeFields,
  type ChoosableField,
} from '@sampan/domain/merge/mergeCustomers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DividedCard, Section } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { HeroCard } from '../../components/HeroCard';
import { OptionRow } from '../../components/OptionSheet';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { CustomerDetails, useCustomerFieldFormatter } from '../customers/CustomerDetails';
import { MissingRecordView } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { useLastDefined } from '../shared/useLastDefined';

function MergeForm({ survivor, duplicate }: { survivor: Customer; duplicate: Customer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callFunction } = useSession();
  const confirm = useConfirm();
  const formatField = useCustomerFieldFormatter();
  const [fieldsFromDuplicate, setFieldsFromDuplicate] = useState<ChoosableField[]>([]);
  const fields = mergeFields(survivor, duplicate, fieldsFromDuplicate);
  const merged = { ...survivor, ...fields };

  const chooseField = (field: ChoosableField, customer: Customer) => {
    const otherFields = fieldsFromDuplicate.filter((other) => other !== field);
    setFieldsFromDuplicate(customer === duplicate ? [...otherFields, field] : otherFields);
  };
  const merge = useAction(async () => {
    if (
      !(await confirm({
        title: t('merge.confirmTitle'),
        message: t('merge.confirmMessage'),
        confirmLabel: t('merge.merge'),
      }))
    )
      return;
    await callFunction(mergeCustomersContract, {
      survivorId: survivor.id,
      duplicateId: duplicate.id,
      fieldsFromDuplicate,
    });
    showToast(t('merge.merged'));
    if (navigation.isFocused()) navigation.replace('CustomerDetail', { customerId: survivor.id });
  });

  return (
    <ScrollScreen
      footer={<Button label={t('merge.merge')} isBusy={merge.isBusy} onPress={merge.run} />}
    >
      <Callout message={t('merge.hint')} />
      {listConflictingFields(survivor, duplicate).map((field) => (
        <Section key={field} title={t(`customers.fields.${field}`)}>
          <DividedCard role="radiogroup" aria-label={t(`customers.fields.${field}`)}>
            {[survivor, duplicate].map((customer) => (
              <OptionRow
                key={customer.id}
                option={{ value: customer.id, label: formatField(customer, field) }}
                isSelected={merged[field] === customer[field]}
                onPress={() => chooseField(field, customer)}
              />
            ))}
          </DividedCard>
        </Section>
      ))}
      <Section title={t('merge.result')}>
        <HeroCard title={merged.name} subtitles={[merged.otherName, merged.company]} />
      </Section>
      <CustomerDetails customer={merged} />
    </ScrollScreen>
  );
}

export function MergeScreen() {
  const { survivorId, duplicateId } = useRouteParams<'Merge'>();
  const survivor = useRecord('customers', survivorId);
  // The duplicate's tombstone can arrive before the callable's response.
  const duplicate = useLastDefined(useRecord('customers', duplicateId));
  if (!survivor || !duplicate)
    return <MissingRecordView collection="customers" id={survivor ? duplicateId : survivorId} />;
  return <MergeForm survivor={survivor} duplicate={duplicate} />;
}
