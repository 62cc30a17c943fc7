import { addCalendarMonths } from '../time/calendar';
import { countDaysBetween, type CalendarDate } from '../time/hongKongTime';
import {
  isOpenService,
  type ServiceFields,
  type ServiceRecord,
  type ServiceStatus,
} from './schema';

const DUE_SOON_DAY_COUNT = 14;
const MONTHS_PER_YEAR = 12;

export type DueState = 'overdue' | 'dueSoon';

export function hasValidDates({
  startDate,
  dueDate,
}: Pick<ServiceFields, 'startDate' | 'dueDate'>): boolean {
  return dueDate === null || dueDate >= startDate;
}

/** The edit that completes or reopens a service may still set its due date. */
export function isDueDateLocked(
  savedStatus: ServiceStatus | undefined,
  newStatus: ServiceStatus,
): boolean {
  return savedStatus === 'completed' && newStatus === 'completed';
}

export function getDueState(service: ServiceRecord, today: CalendarDate): DueState | null {
  if (service.dueDate === null || !isOpenService(service)) return null;
  if (service.dueDate < today) return 'overdue';
  return countDaysBetween(today, service.dueDate) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : null;
}

/** Next year's service. Its id derives from this one's, so it cannot be created twice. */
export function buildRenewal(service: ServiceRecord): { recordId: string; fields: ServiceFields } {
  const { id, ownerId, type, startDate, dueDate, notes } = service;
  const [firstId, renewalCount = 0] = id.split('_renewal');
  return {
    recordId: `${firstId}_renewal${Number(renewalCount) + 1}`,
    fields: {
      ownerId,
      type,
      notes,
      status: 'pending',
      startDate: addCalendarMonths(startDate, MONTHS_PER_YEAR),
      dueDate: dueDate && addCalendarMonths(dueDate, MONTHS_PER_YEAR),
      repeatsYearly: true,
    },
  };
}
