import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  createStaffContract,
  setStaffActiveContract,
  setStaffRoleContract,
} from '@sampan/domain/staff/api';
import { canManageRole } from '@sampan/domain/staff/policy';

import { defineHandler, type BackendModule } from '../../common/module';
import { setStaffActive, setStaffRole } from './staffAccess';
import { createStaffAccount, type StaffContext } from './staffAccount';

export function createStaffModule(context: StaffContext): BackendModule {
  return {
    callables: [
      defineHandler(createStaffContract, async (newStaff, actor) => {
        if (!canManageRole(actor, newStaff.role)) throw new RequestRejectedError('notAllowed');
        return { staffId: await createStaffAccount(context, newStaff) };
      }),
      defineHandler(setStaffRoleContract, async ({ staffId, role }) => {
        await setStaffRole(context, staffId, role);
        return null;
      }),
      defineHandler(setStaffActiveContract, async ({ staffId, active }, actor) => {
        await setStaffActive(context, actor, staffId, active);
        return null;
      }),
    ],
  };
}
