import type { Customer } from '@sampan/domain/customers/schema';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useAppNavigation } from '../../navigation/routeTypes';

export function CustomerLink({ customer }: { customer: Customer }) {
  const navigation = useAppNavigation();
  return (
    <PressableCard onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}>
      <Row>
        <Column fill gap="none">
          <AppText variant="name">{customer.name}</AppText>
          {customer.company !== null && (
            <AppText variant="caption" tone="secondary">
              {customer.company}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" tone="muted" />
      </Row>
    </PressableCard>
  );
}
