import { RequestRejectedError } from '@sampan/domain/api/callable';
import { createStaffContract, type NewStaff } from '@sampan/domain/staff/api';
import type { Staff } from '@sampan/domain/staff/schema';
import { useMemo } from 'react';

import { usePasswordLinks } from './passwordLinks';
import { useTable } from './records';
import { useSession } from './session/hooks';
import { useStaffList } from './staff';

export interface StaffMember extends Staff {
  ownedCustomerCount: number;
}

export function needsHandOver({ active, ownedCustomerCount }: StaffMember): boolean {
  return !active && ownedCustomerCount > 0;
}

/** Disabled people who still own customers come first, and other disabled people last. */
export function useStaffMembers(): StaffMember[] {
  const staffList = useStaffList();
  const customers = useTable('customers');

  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const { ownerId } of customers.values())
      counts.set(ownerId, (counts.get(ownerId) ?? 0) + 1);
    const members = staffList.map((staff) => ({
      ...staff,
      ownedCustomerCount: counts.get(staff.id) ?? 0,
    }));
    return [
      ...members.filter(needsHandOver),
      ...members.filter(({ active }) => active),
      ...members.filter((member) => !member.active && !needsHandOver(member)),
    ];
  }, [staffList, customers]);
}

export function useInvitations() {
  const { callFunction } = useSession();
  const { sendLink } = usePasswordLinks();

  return {
    async inviteStaff(newStaff: NewStaff): Promise<void> {
      await callFunction(createStaffContract, newStaff);
      await sendLink(newStaff);
    },

    /** First completes the account, in case its invitation failed half-way. */
    async resendLink({ email, displayName, role, locale }: Staff): Promise<void> {
      try {
        await callFunction(createStaffContract, { email, displayName, role, locale });
      } catch (error) {
        const isComplete = error instanceof RequestRejectedError && error.reason === 'staffExists';
        if (!isComplete) throw error;
      }
      await sendLink({ email, locale });
    },
  };
}
