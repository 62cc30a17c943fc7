import type { Customer } from '@sampan/domain/customers/schema';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { RowContactButtons } from '../contact/ContactButtons';

/** Heads a record that belongs to `customer`, who can be opened or contacted from it. */
export function CustomerLink({ customer }: { customer: Customer }) {
  const navigation = useAppNavigation();
  return (
    <Row style={[cardStyles.surface, styles.card]}>
      <Touchable
        onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
        style={layoutStyles.fill}
      >
        <Row gap="xs">
          <AppText variant="name" numberOfLines={2} style={layoutStyles.shrink}>
            {customer.name}
          </AppText>
          <Icon name="chevron-forward" tone="muted" size={16} />
        </Row>
        {customer.company !== null && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {customer.company}
          </AppText>
        )}
      </Touchable>
      <RowContactButtons customer={customer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
