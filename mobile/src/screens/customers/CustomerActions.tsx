import { listTemplateChannels } from '@sampan/domain/contact/contactLinks';
import type { Customer } from '@sampan/domain/customers/schema';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StackedButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { useAppNavigation } from '../../navigation/routeTypes';
import { DetailContactButtons } from '../contact/ContactButtons';

export function CustomerActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customerId = customer.id;
  return (
    <Column gap="sm">
      <DetailContactButtons customer={customer} />
      <Row>
        <StackedButton
          icon="add-circle-outline"
          label={t('followUps.add')}
          onPress={() => navigation.navigate('FollowUpCreate', { customerId })}
        />
        {listTemplateChannels(customer).length > 0 && (
          <StackedButton
            variant="secondary"
            icon="chatbox-ellipses-outline"
            label={t('templates.use')}
            onPress={() => navigation.navigate('UseTemplate', { customerId })}
          />
        )}
        <StackedButton
          variant="secondary"
          icon="document-text-outline"
          label={t('templates.sendDocument')}
          onPress={() => navigation.navigate('SendDocument', { customerId })}
        />
      </Row>
      {customer.wechatId !== null && (
        <AppText variant="caption" tone="muted">
          {t('customers.wechatHint')}
        </AppText>
      )}
    </Column>
  );
}
