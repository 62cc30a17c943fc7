import { setStaffActiveContract, setStaffRoleContract } from '@sampan/domain/staff/api';
import { canManageRole, hasRole } from '@sampan/domain/staff/policy';
import type { Role } from '@sampan/domain/staff/schema';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DividedCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { DetailRow } from '../../components/DetailRow';
import { HeroCard } from '../../components/HeroCard';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useActor, useSession } from '../../store/session/hooks';
import {
  needsHandOver,
  useInvitations,
  useStaffMembers,
  type StaffMember,
} from '../../store/staffManagement';
import { MissingRecordView } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { HandOverCallout, RoleField, StaffBadges } from './staffParts';

function RoleEditor({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { callFunction } = useSession();

  const roleChange = useAction(
    async (role: Role) => {
      if (role === member.role) return;
      const isConfirmed = await confirm({
        title: t('staff.changeRoleTitle', {
          name: member.displayName,
          role: t(`common.roles.${role}`),
        }),
        message: t(`staff.roleHints.${role}`),
        confirmLabel: t('staff.changeRole'),
      });
      if (!isConfirmed) return;
      await callFunction(setStaffRoleContract, { staffId: member.id, role });
      showToast(t('common.saved'));
    },
    { reasonMessages: t('staff.failures', { returnObjects: true }) },
  );
  return <RoleField value={member.role} onChange={roleChange.run} />;
}

function AccessButtons({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { callFunction } = useSession();
  const { resendLink } = useInvitations();
  const { id: staffId, displayName: name, email } = member;
  const options = { reasonMessages: t('staff.failures', { returnObjects: true }) };

  const resending = useAction(async () => {
    await resendLink(member);
    showToast(t('staff.linkSent', { email }));
  }, options);

  const enabling = useAction(async () => {
    await callFunction(setStaffActiveContract, { staffId, active: true });
    showToast(t('staff.enabledToast', { name }));
  }, options);

  const disabling = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('staff.disableTitle', { name }),
      message: t('staff.disableMessage'),
      confirmLabel: t('staff.disable'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(setStaffActiveContract, { staffId, active: false });
    showToast(t('staff.disabledToast', { name }));
    if (member.ownedCustomerCount > 0) navigation.navigate('HandOver', { fromStaffId: staffId });
  }, options);

  if (!member.active) {
    return (
      <Button
        variant="successTint"
        icon="checkmark-circle-outline"
        label={t('staff.enable')}
        isBusy={enabling.isBusy}
        onPress={enabling.run}
      />
    );
  }
  return (
    <Column>
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('staff.resend')}
        isBusy={resending.isBusy}
        onPress={resending.run}
      />
      <Button
        variant="dangerTint"
        icon="ban-outline"
        label={t('staff.disable')}
        isBusy={disabling.isBusy}
        onPress={disabling.run}
      />
    </Column>
  );
}

export function StaffDetailScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staffId } = useRouteParams<'StaffDetail'>();
  const actor = useActor();
  const { formatDate } = useDateFormatter();
  const member = useStaffMembers().find(({ id }) => id === staffId);
  if (!member) return <MissingRecordView collection="staff" id={staffId} />;

  const canManage = canManageRole(actor, member.role);
  return (
    <ScrollScreen>
      <HeroCard title={member.displayName} subtitles={[member.email]}>
        <StaffBadges staff={member} />
      </HeroCard>
      {needsHandOver(member) && <HandOverCallout member={member} />}
      <DividedCard>
        <DetailRow
          label={t('staff.responsibleFor')}
          value={t('customers.count', { count: member.ownedCustomerCount })}
        />
        <DetailRow label={t('staff.invitedOn')} value={formatDate(member.createdAt)} />
        {member.active && member.ownedCustomerCount > 0 && (
          <MenuRow
            icon="swap-horizontal"
            label={t('handOver.title')}
            onPress={() => navigation.navigate('HandOver', { fromStaffId: staffId })}
          />
        )}
      </DividedCard>
      {hasRole(actor, 'admin') && <RoleEditor member={member} />}
      {canManage && member.id !== actor.id && <AccessButtons member={member} />}
      {!canManage && <Callout message={t('staff.administratorOnly')} />}
    </ScrollScreen>
  );
}
