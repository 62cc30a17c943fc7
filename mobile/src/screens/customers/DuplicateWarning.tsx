import type { Customer, CustomerFields } from '@sampan/domain/customers/schema';
import { contactSchema, type Contact } from '@sampan/domain/duplicates/api';
import { isManager } from '@sampan/domain/staff/policy';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useDuplicateOwners, useVisibleDuplicates } from '../../store/duplicates';
import { useActor } from '../../store/session/hooks';
import { useStaffNameLookup } from '../../store/staff';

const MAX_LINK_COUNT = 3;
/** Many prefixes of a phone or an address are valid, and each lookup counts against a quota. */
const LOOKUP_DEBOUNCE_MS = 600;

function VisibleDuplicates({ contact, customerId }: { contact: Contact; customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const duplicates = useVisibleDuplicates(contact, customerId);
  return (
    <>
      {duplicates.slice(0, MAX_LINK_COUNT).map(({ id, name }) => (
        <Callout
          key={id}
          tone="warning"
          message={t(`duplicates.visible.${contact.kind}`, { name })}
          action={
            <Button
              variant="text"
              label={t('duplicates.view')}
              accessibleName={t('duplicates.viewCustomer', { name })}
              onPress={() => navigation.push('CustomerDetail', { customerId: id })}
            />
          }
        />
      ))}
      {duplicates.length > MAX_LINK_COUNT && (
        <AppText variant="caption" tone="warning">
          {t('duplicates.more', { count: duplicates.length - MAX_LINK_COUNT })}
        </AppText>
      )}
    </>
  );
}

function HiddenDuplicates({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const getStaffName = useStaffNameLookup();
  const { status, value } = useDuplicateOwners(contact);

  if (!value && status !== 'loading') {
    return (
      <AppText variant="caption" tone="muted">
        {t('duplicates.notChecked')}
      </AppText>
    );
  }
  if (!value?.ownerIds.length) return null;
  const names = value.ownerIds.map(getStaffName).join(t('common.listSeparator'));
  return <Callout tone="warning" message={t(`duplicates.hidden.${contact.kind}`, { names })} />;
}

function useDebouncedText(text: string | undefined): string | undefined {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), LOOKUP_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

interface DuplicateWarningProps {
  control: Control<CustomerFields, unknown, CustomerFields>;
  name: 'phone' | 'otherPhone' | 'email';
  /** The customer being edited. */
  customer?: Customer;
}

/** Says who else has the phone or e-mail address in a form field. It never blocks saving. */
export function DuplicateWarning({ control, name, customer }: DuplicateWarningProps) {
  const actor = useActor();
  const text = useWatch({ control, name });
  const contact = contactSchema.safeParse({
    kind: name === 'email' ? 'email' : 'phone',
    value: text,
  }).data;
  const debouncedValue = useDebouncedText(contact?.value);
  if (!contact) return null;

  // A manager's replica already holds every customer.
  const needsLookup = !isManager(actor) && contact.value !== customer?.[name];
  return (
    <>
      <VisibleDuplicates contact={contact} customerId={customer?.id} />
      {needsLookup && contact.value === debouncedValue && <HiddenDuplicates contact={contact} />}
    </>
  );
}
