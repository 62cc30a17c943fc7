import type { Tombstone } from '../records/base';
import { ROLES, roleSchema, type Role, type Staff } from './schema';

/** The signed-in person on whose behalf code runs. */
export interface Actor {
  id: string;
  role: Role;
}

export function isActiveStaff(record: Staff | Tombstone | undefined): record is Staff {
  return record?.deleted === false && record.active;
}

export function hasRole(actor: Pick<Actor, 'role'>, minimumRole: Role): boolean {
  return ROLES.indexOf(actor.role) >= ROLES.indexOf(minimumRole);
}

/** Administrators have every manager privilege. */
export function isManager(actor: Pick<Actor, 'role'>): boolean {
  return hasRole(actor, 'manager');
}

/** A token outlives a demotion, so the effective role is the lower of claim and staff document. */
export function resolveActor(staff: Pick<Staff, 'id' | 'role'>, roleClaim: unknown): Actor {
  const claimedRole = roleSchema.catch('staff').parse(roleClaim);
  return { id: staff.id, role: hasRole(staff, claimedRole) ? claimedRole : staff.role };
}

/** Whether `actor` may invite, disable or enable a person who has `targetRole`. */
export function canManageRole(actor: Actor, targetRole: Role): boolean {
  return hasRole(actor, targetRole === 'staff' ? 'manager' : 'admin');
}
