import { isManager, type Actor } from '../staff/policy';
import type { ScheduleEntry } from './schema';

export function canEditEntry(actor: Actor, entry: ScheduleEntry): boolean {
  return isManager(actor) || entry.ownerId === actor.id;
}
