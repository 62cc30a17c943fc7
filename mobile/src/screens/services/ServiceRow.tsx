import { getDueState } from '@sampan/domain/service-records/rules';
import type { ServiceRecord } from '@sampan/domain/service-records/schema';
import type { CalendarDate } from '@sampan/domain/time/hongKongTime';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { layoutStyles, Row } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { getTintStyle } from '../../config/theme';
import { DUE_STATE_TONES, SERVICE_STATUS_TONES } from '../../config/valueTones';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { UnsentEditBadge } from '../shared/recordMarks';

interface ServiceRowProps {
  service: ServiceRecord;
  today: CalendarDate;
  /** For the customer's own screen. */
  hidesCustomer?: boolean;
}

export const ServiceRow = memo(function ServiceRow({
  service,
  today,
  hidesCustomer,
}: ServiceRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const { id, type, status, dueDate, notes } = service;
  const customer = useRecord('customers', hidesCustomer ? null : service.customerId);
  const dueState = getDueState(service, today);
  const dueTone = dueState && DUE_STATE_TONES[dueState];
  const [title, ...details] = [customer?.name, t(`services.types.${type}`), notes].filter(Boolean);

  return (
    <PressableCard
      testID="service-row"
      style={dueTone && { borderColor: getTintStyle(dueTone).borderColor }}
      onPress={() => navigation.push('ServiceDetail', { serviceId: id })}
    >
      <Row>
        <AppText variant="title" numberOfLines={1} style={layoutStyles.fill}>
          {title}
        </AppText>
        <Badge label={t(`services.statuses.${status}`)} tone={SERVICE_STATUS_TONES[status]} />
      </Row>
      {details.length > 0 && (
        <AppText tone="secondary" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      )}
      <Row wrap>
        <AppText variant="caption" tone={dueTone ?? 'muted'}>
          {dueDate ? t('services.dueOn', { date: formatDate(dueDate) }) : t('services.noDueDate')}
        </AppText>
        {dueState && (
          <Badge label={t(`services.dueStates.${dueState}`)} tone={DUE_STATE_TONES[dueState]} />
        )}
        <UnsentEditBadge collection="serviceRecords" id={id} />
      </Row>
    </PressableCard>
  );
});
