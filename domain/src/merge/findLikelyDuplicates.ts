import type { Customer } from '../customers/schema';
import { foldText } from '../search/foldText';

export type MatchKind = 'phone' | 'email' | 'nameAndCompany';

export interface DuplicatePair {
  older: Customer;
  newer: Customer;
  matchKinds: Set<MatchKind>;
}

function listMatchKeys(customer: Customer): [kind: MatchKind, value: string | null][] {
  const { name, otherName, company, phone, otherPhone, email } = customer;
  const joinWithCompany = (personName: string | null) =>
    personName && company && foldText(`${personName}|${company}`).replace(/\s/g, '');
  return [
    ['phone', phone],
    ['phone', otherPhone],
    ['email', email],
    ['nameAndCompany', joinWithCompany(name)],
    ['nameAndCompany', joinWithCompany(otherName)],
  ];
}

/** Pairs each customer with the oldest one that shares a key. The best-supported pairs come first. */
export function findLikelyDuplicates(customers: Iterable<Customer>): DuplicatePair[] {
  const oldestByKey = new Map<string, Customer>();
  const pairsByIds = new Map<string, DuplicatePair>();

  for (const customer of [...customers].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  )) {
    for (const [kind, value] of listMatchKeys(customer)) {
      if (!value) continue;
      const older = oldestByKey.get(value);
      if (!older) oldestByKey.set(value, customer);
      if (!older || older === customer) continue;

      const pairId = `${older.id}/${customer.id}`;
      const pair = pairsByIds.get(pairId) ?? { older, newer: customer, matchKinds: new Set() };
      pair.matchKinds.add(kind);
      pairsByIds.set(pairId, pair);
    }
  }
  return [...pairsByIds.values()].sort(
    (first, second) => second.matchKinds.size - first.matchKinds.size,
  );
}
