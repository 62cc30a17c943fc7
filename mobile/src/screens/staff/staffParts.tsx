import { ROLES, type Role, type Staff } from '@sampan/domain/staff/schema';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ChipField } from '../../components/Chip';
import { createOptions } from '../../components/options';
import { ROLE_TONES } from '../../config/valueTones';
import { useAppNavigation } from '../../navigation/routeTypes';
import type { StaffMember } from '../../store/staffManagement';

export function StaffBadges({ staff: { role, active } }: { staff: Staff }) {
  const { t } = useTranslation();
  return (
    <>
      <Badge label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />
      {!active && <Badge label={t('staff.disabled')} tone="danger" />}
    </>
  );
}

export function HandOverCallout({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Callout
      tone="warning"
      message={t('staff.stillOwns', { count: member.ownedCustomerCount })}
      action={
        <Button
          variant="text"
          label={t('staff.handOver')}
          accessibleName={t('common.labelledValue', {
            label: t('staff.handOver'),
            value: member.displayName,
          })}
          onPress={() => navigation.navigate('HandOver', { fromStaffId: member.id })}
        />
      }
    />
  );
}

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  return (
    <ChipField
      label={t('staff.role')}
      hint={t(`staff.roleHints.${value}`)}
      options={createOptions(ROLES, (role) => t(`common.roles.${role}`))}
      value={value}
      onChange={onChange}
    />
  );
}
