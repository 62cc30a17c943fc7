import { canManageCustomer } from '@sampan/domain/customers/policy';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useResolvedCustomer } from '../../store/useResolvedCustomer';
import { useActor } from '../../store/session/hooks';
import { FollowUpTimeline } from '../follow-ups/FollowUpTimeline';
import { UpcomingEntries } from '../schedule/UpcomingEntries';
import { CustomerServices } from '../services/CustomerServices';
import {
  LastChangedText,
  LevelBadge,
  NoMarketingBadge,
  StageBadge,
  UnsentEditBadge,
} from '../shared/recordMarks';
import { MissingRecordView } from '../shared/recordStates';
import { CustomerActions } from './CustomerActions';
import { CustomerDetails } from './CustomerDetails';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import { OwnershipHistory } from './OwnershipHistory';

export function CustomerDetailScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const requestedId = useRouteParams<'CustomerDetail'>().customerId;
  const customer = useResolvedCustomer(requestedId);
  if (!customer) return <MissingRecordView collection="customers" id={requestedId} />;
  const customerId = customer.id;

  return (
    <ScrollScreen>
      <HeroCard
        title={customer.name}
        subtitles={[customer.otherName, customer.company]}
        action={
          <Button
            icon="create-outline"
            variant="text"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CustomerEdit', { customerId })}
          />
        }
      >
        <LevelBadge level={customer.level} />
        <StageBadge stage={customer.stage} />
        {customer.noMarketingAt !== null && <NoMarketingBadge />}
        <UnsentEditBadge collection="customers" id={customerId} />
      </HeroCard>
      <CustomerActions customer={customer} />
      <FollowUpTimeline customer={customer} />
      <CustomerDetails customer={customer} />
      <UpcomingEntries customerId={customerId} />
      <CustomerServices customerId={customerId} />
      <OwnershipHistory events={customer.ownershipHistory} />
      <LastChangedText record={customer} />
      {canManageCustomer(actor, customer) && <DeleteCustomerButton customer={customer} />}
    </ScrollScreen>
  );
}
