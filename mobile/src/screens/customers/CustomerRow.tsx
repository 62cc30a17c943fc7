import type { Customer } from '@sampan/domain/customers/schema';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../config/dateFormat';
import { colors, radii, spacing } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { RowContactButtons } from '../contact/ContactButtons';
import { LevelBadge, NoMarketingBadge, StageBadge, UnsentEditBadge } from '../shared/recordMarks';

export const CustomerRow = memo(function CustomerRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const { id, name, company, level, stage, lastFollowUpAt } = customer;

  return (
    <View testID="customer-row" style={[cardStyles.surface, styles.card]}>
      <Touchable
        onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
        style={styles.summary}
      >
        <Row>
          <AppText variant="title" numberOfLines={1} style={layoutStyles.fill}>
            {name}
          </AppText>
          <LevelBadge level={level} />
        </Row>
        <Row>
          <AppText variant="caption" tone="secondary" numberOfLines={1} style={layoutStyles.fill}>
            {company}
          </AppText>
          {customer.noMarketingAt !== null && <NoMarketingBadge />}
          <StageBadge stage={stage} />
        </Row>
        <UnsentEditBadge collection="customers" id={id} />
      </Touchable>
      <Row style={styles.footer}>
        <Column fill gap="none">
          <AppText variant="caption" tone="muted">
            {t(lastFollowUpAt === null ? 'customers.noFollowUp' : 'customers.lastFollowUp')}
          </AppText>
          {lastFollowUpAt !== null && (
            <AppText variant="label" tone="secondary">
              {formatDate(lastFollowUpAt)}
            </AppText>
          )}
        </Column>
        <RowContactButtons customer={customer} />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.row },
  summary: {
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
  },
  footer: {
    marginHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
