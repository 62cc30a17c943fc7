import type { Customer, CustomerFields } from '@sampan/domain/customers/schema';
import { formatPhone } from '@sampan/domain/phone/formatPhone';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { cardStyles, DividedCard, Section } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { useStaffNameLookup } from '../../store/staff';

const ROW_FIELDS = [
  'phone',
  'otherPhone',
  'email',
  'wechatId',
  'source',
  'ownerId',
  'collaboratorIds',
  'noMarketingAt',
] as const;

/** Returns a function that gives a field's value as display text, which is empty when unset. */
export function useCustomerFieldFormatter() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const getStaffName = useStaffNameLookup();

  return (customer: CustomerFields, field: keyof CustomerFields): string => {
    switch (field) {
      case 'phone':
      case 'otherPhone':
        return formatPhone(customer[field] ?? '');
      case 'source':
        return t(`customers.sources.${customer.source}`);
      case 'ownerId':
        return getStaffName(customer.ownerId);
      case 'collaboratorIds':
        return customer.collaboratorIds.map(getStaffName).join(t('common.listSeparator'));
      case 'noMarketingAt':
        return customer.noMarketingAt === null
          ? ''
          : t('customers.noMarketingSince', { date: formatDate(customer.noMarketingAt) });
      default:
        return customer[field] ?? '';
    }
  };
}

export function CustomerDetails({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatField = useCustomerFieldFormatter();

  return (
    <Section title={t('customers.details')}>
      <DividedCard>
        {ROW_FIELDS.map((field) => {
          const value = formatField(customer, field);
          return (
            value !== '' && (
              <DetailRow key={field} label={t(`customers.fields.${field}`)} value={value} />
            )
          );
        })}
        <DetailRow label={t('customers.added')} value={formatDate(customer.createdAt)} />
        {customer.importedContactAt !== null && (
          <DetailRow
            label={t('customers.importedContact')}
            value={formatDate(customer.importedContactAt)}
          />
        )}
        {customer.notes !== null && (
          <Column style={cardStyles.dividedItem}>
            <AppText tone="muted">{t('customers.fields.notes')}</AppText>
            <AppText selectable>{customer.notes}</AppText>
          </Column>
        )}
      </DividedCard>
    </Section>
  );
}
