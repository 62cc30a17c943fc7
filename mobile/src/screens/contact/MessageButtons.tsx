import { listTemplateChannels } from '@sampan/domain/contact/contactLinks';
import type { Customer } from '@sampan/domain/customers/schema';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useAppNavigation } from '../../navigation/routeTypes';

export function MessageButtons({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customerId = customer.id;
  return (
    <Row wrap>
      {listTemplateChannels(customer).length > 0 && (
        <Button
          fill
          variant="secondary"
          label={t('templates.use')}
          onPress={() => navigation.navigate('UseTemplate', { customerId })}
        />
      )}
      <Button
        fill
        variant="secondary"
        label={t('templates.sendDocument')}
        onPress={() => navigation.navigate('SendDocument', { customerId })}
      />
    </Row>
  );
}
