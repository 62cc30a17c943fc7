import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { PressableCard } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCoverage } from '../../store/records';
import { searchStaff } from '../../store/staff';
import { needsHandOver, useStaffMembers, type StaffMember } from '../../store/staffManagement';
import { ListEmptyState } from '../shared/recordStates';
import { HandOverCallout, StaffBadges } from './staffParts';

function StaffRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLoaded: areCustomersLoaded } = useCoverage('customers');

  return (
    <Column testID="staff-row" gap="xs">
      <PressableCard onPress={() => navigation.navigate('StaffDetail', { staffId: member.id })}>
        <Row>
          <AppText variant="title" numberOfLines={1} style={layoutStyles.fill}>
            {member.displayName}
          </AppText>
          <StaffBadges staff={member} />
        </Row>
        <Row>
          <AppText variant="caption" tone="secondary" numberOfLines={1} style={layoutStyles.fill}>
            {member.email}
          </AppText>
          {areCustomersLoaded && (
            <AppText variant="caption" tone="muted">
              {t('customers.count', { count: member.ownedCustomerCount })}
            </AppText>
          )}
        </Row>
      </PressableCard>
      {needsHandOver(member) && <HandOverCallout member={member} />}
    </Column>
  );
}

const renderRow = ({ item }: { item: StaffMember }) => <StaffRow member={item} />;

export function StaffScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const members = searchStaff(useStaffMembers(), query);

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t('staff.searchPlaceholder')}
        action={
          <IconButton
            icon="person-add"
            variant="primary"
            label={t('staff.invite')}
            onPress={() => navigation.navigate('StaffInvite')}
          />
        }
      />
      <RecordList
        data={members}
        renderItem={renderRow}
        keyExtractor={getRecordId}
        query={query}
        // The list includes the viewer, so only a search can empty it.
        ListEmptyComponent={<ListEmptyState collection="staff" isFiltered />}
      />
    </>
  );
}
