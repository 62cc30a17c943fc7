import type { CalendarDate } from '@sampan/domain/time/hongKongTime';
import type { Call } from '@sampan/domain/today/callList';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routeTypes';
import { RowContactButtons } from '../contact/ContactButtons';
import { LevelBadge, NoMarketingBadge } from '../shared/recordMarks';
import { CallReasonText } from './callParts';

interface CallCardProps {
  call: Call;
  today: CalendarDate;
  onPostpone: () => void;
}

export function CallCard({ call, today, onPostpone }: CallCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { customer } = call;
  return (
    <View testID="call-card" style={[cardStyles.surface, cardStyles.row]}>
      <Touchable onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}>
        <Column gap="xs">
          <Row>
            <AppText variant="title" numberOfLines={1} style={layoutStyles.fill}>
              {customer.name}
            </AppText>
            {customer.noMarketingAt !== null && <NoMarketingBadge />}
            <LevelBadge level={customer.level} />
          </Row>
          {customer.company !== null && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {customer.company}
            </AppText>
          )}
          {customer.lastNoteLine !== null && (
            <AppText tone="secondary" numberOfLines={2}>
              {customer.lastNoteLine}
            </AppText>
          )}
        </Column>
      </Touchable>
      <Row>
        <Column fill>
          <CallReasonText call={call} today={today} />
        </Column>
        {customer.nextActionAt !== null && (
          <IconButton
            icon="calendar-outline"
            variant="secondary"
            label={t('today.postponeName', { name: customer.name })}
            onPress={onPostpone}
          />
        )}
        <RowContactButtons customer={customer} />
      </Row>
    </View>
  );
}
