import type { Customer } from '@sampan/domain/customers/schema';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import { summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import type { ScheduleEntry } from '@sampan/domain/schedule/schema';
import { SERVICE_TYPES, type ServiceRecord } from '@sampan/domain/service-records/schema';
import { addCalendarDays, toCalendarDate, toInstant } from '@sampan/domain/time/hongKongTime';

import { ACCOUNTS } from '../testAccounts';
import { generateCustomer, generateFollowUps } from './generateCustomer';
import { createRandom, type Random } from './random';
import { buildScheduleEntry, buildServiceRecord, buildStaff } from './recordBuilders';
import { buildSampleTemplates } from './sampleTemplates';
import * as words from './vocabulary';

interface FirmOptions {
  seed: number;
  /** Includes the people of dev/accounts.json. */
  staffCount: number;
  customerCount: number;
  followUpCount: number;
  now: number;
}

function generateService(random: Random, customer: Customer, today: string): ServiceRecord {
  const type = random.pickItem(SERVICE_TYPES);
  const dueInDays = random.nextInteger(-60, 90);
  return buildServiceRecord(customer, {
    id: random.nextId(),
    type,
    status:
      dueInDays < -7
        ? random.pickItem(['completed', 'completed', 'completed', 'cancelled'] as const)
        : random.pickItem(['pending', 'in_progress'] as const),
    startDate: addCalendarDays(today, Math.min(dueInDays, 0) - random.nextInteger(5, 40)),
    dueDate: addCalendarDays(today, dueInDays),
    notes: random.pickItem(words.NOTES_BY_SERVICE_TYPE[type]),
    repeatsYearly: type === 'company-secretarial',
  });
}

function generateMeeting(random: Random, customer: Customer, today: string): ScheduleEntry {
  const date = addCalendarDays(today, random.nextInteger(-7, 14));
  return buildScheduleEntry({
    id: random.nextId(),
    ownerId: customer.ownerId,
    participantIds: customer.collaboratorIds,
    customerId: customer.id,
    title: random.pickItem(words.MEETING_TITLES),
    start: toInstant(date, random.pickItem(['09:30', '11:00', '12:30', '14:30', '16:00'])),
    location: random.pickItem(words.LOCATIONS),
    reminderMinutes: random.pickItem([15, 30, 60] as const),
  });
}

/** A fictional firm's records by collection. `staff` holds only the people without a login. */
export function generateFirm({ seed, staffCount, customerCount, followUpCount, now }: FirmOptions) {
  const random = createRandom(seed);
  const today = toCalendarDate(now);
  const staff = Array.from({ length: staffCount - ACCOUNTS.length }, (_, index) =>
    buildStaff({
      id: random.nextId(),
      email: `consultant${index + 1}@sampan.test`,
      displayName: `${random.pickItem(words.ENGLISH_NAMES)} ${random.pickItem(words.SURNAMES).english}`,
      role: 'staff',
    }),
  );
  const ownerIds = [...ACCOUNTS, ...staff]
    .filter(({ role }) => role !== 'admin')
    .map(({ id }) => id);

  const followUpCounts = new Array<number>(customerCount).fill(0);
  for (let count = 0; count < followUpCount; count += 1) {
    const index = random.nextInteger(0, customerCount - 1);
    followUpCounts[index] = (followUpCounts[index] ?? 0) + 1;
  }

  const followUps: FollowUp[] = [];
  const customers = followUpCounts.map((count): Customer => {
    const customer = generateCustomer(random, ownerIds, now);
    const history = generateFollowUps(random, customer, count, now);
    followUps.push(...history);
    return { ...customer, ...summarizeFollowUps(history) };
  });
  const pickCustomers = (probability: number) =>
    customers.filter(() => random.nextBoolean(probability));

  return {
    staff,
    customers,
    followUps,
    templates: buildSampleTemplates(),
    serviceRecords: pickCustomers(0.4).map((customer) => generateService(random, customer, today)),
    scheduleEntries: pickCustomers(0.4).map((customer) => generateMeeting(random, customer, today)),
  };
}

export type Firm = ReturnType<typeof generateFirm>;
