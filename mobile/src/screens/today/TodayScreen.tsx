import type { Customer } from '@sampan/domain/customers/schema';
import { getDueState } from '@sampan/domain/service-records/rules';
import { CALL_REASONS, type CallReason } from '@sampan/domain/today/callReason';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { SectionedList, type ListSection } from '../../components/SectionedList';
import { StateView } from '../../components/StateView';
import { useToday } from '../../components/useToday';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { selectEntriesOn, useOwnScheduleEntries } from '../../store/schedule';
import { useSortedServices } from '../../store/serviceRecords';
import { useActor } from '../../store/session/hooks';
import { useCallList } from '../../store/today';
import { NextActionModal } from '../follow-ups/NextActionModal';
import { EntryRow } from '../schedule/EntryRow';
import { ServiceRow } from '../services/ServiceRow';
import { ListEmptyState } from '../shared/recordStates';
import { CallCard } from './CallCard';
import { ReasonTiles } from './callParts';
import { UnloggedMeetings } from './UnloggedMeetings';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const today = useToday();
  const calls = useCallList(today);
  const entries = selectEntriesOn(useOwnScheduleEntries(), today);
  const dueServices = useSortedServices().filter(
    (service) => service.ownerId === actor.id && getDueState(service, today),
  );
  const reasonParameter = useRouteParams<'Today'>()?.reason;
  const selectedReason = CALL_REASONS.find((reason) => reason === reasonParameter);
  const [postponedCustomer, setPostponedCustomer] = useState<Customer>();

  const buildCallSection = (reason: CallReason) => ({
    title: t(`today.reasons.${reason}`),
    items: calls
      .filter((call) => call.reason === reason)
      .map((call) => (
        <CallCard
          key={call.customer.id}
          call={call}
          today={today}
          onPostpone={() => setPostponedCustomer(call.customer)}
        />
      )),
  });
  // Going cold comes last, because it can be far longer than everything that has a date.
  const sections: ListSection<ReactElement>[] = selectedReason
    ? [buildCallSection(selectedReason)]
    : [
        {
          title: t('today.meetings'),
          items: entries.map((entry) => <EntryRow key={entry.id} entry={entry} />),
        },
        buildCallSection('overdue'),
        buildCallSection('dueToday'),
        {
          title: t('today.dueServices'),
          items: dueServices.map((service) => (
            <ServiceRow key={service.id} service={service} today={today} />
          )),
        },
        buildCallSection('goingCold'),
      ];

  return (
    <>
      <SectionedList
        sections={sections}
        getKey={({ key }) => String(key)}
        renderRow={(row) => row}
        ListHeaderComponent={
          <Column>
            <Row>
              <ReasonTiles
                calls={calls}
                selectedReason={selectedReason}
                onSelect={(reason) =>
                  navigation.setParams({ reason: reason === selectedReason ? undefined : reason })
                }
              />
            </Row>
            {!selectedReason && <UnloggedMeetings />}
          </Column>
        }
        ListEmptyComponent={
          <ListEmptyState collection="customers" isFiltered={false}>
            <StateView
              icon="checkmark-done"
              title={t('today.empty')}
              message={t('today.emptyHint')}
            />
          </ListEmptyState>
        }
      />
      {postponedCustomer?.lastFollowUpId && (
        <NextActionModal
          followUpId={postponedCustomer.lastFollowUpId}
          customerName={postponedCustomer.name}
          nextActionAt={postponedCustomer.nextActionAt}
          onClose={() => setPostponedCustomer(undefined)}
        />
      )}
    </>
  );
}
