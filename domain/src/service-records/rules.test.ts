import { expect, test } from 'vitest';

import { matchesServiceFilters, NO_SERVICE_FILTERS } from './filters';
import { buildRenewal, getDueState } from './rules';

const service = { id: 'return', status: 'pending', startDate: '2028-02-01', dueDate: '2028-02-29' };

test.each([
  ['2028-02-14', null],
  ['2028-02-15', 'dueSoon'],
  ['2028-02-29', 'dueSoon'],
  ['2028-03-01', 'overdue'],
])('on %s a service due on 29 February is %s', (today, expected) => {
  expect(getDueState(service, today)).toBe(expected);
});

test('a completed service is never overdue', () => {
  expect(getDueState({ ...service, status: 'completed' }, '2028-03-01')).toBeNull();
});

test('the renewal of a leap-day deadline is due on 28 February', () => {
  expect(buildRenewal(service).fields).toMatchObject({
    startDate: '2029-02-01',
    dueDate: '2029-02-28',
  });
});

test('renewal ids are numbered instead of growing', () => {
  const firstId = buildRenewal(service).recordId;

  expect(buildRenewal({ ...service, id: firstId }).recordId).toBe('return_renewal2');
});

test.each([
  ['dueDate', true],
  ['startDate', false],
])('a range that is only the due day, applied to %s, matches: %s', (dateField, expected) => {
  const filters = {
    ...NO_SERVICE_FILTERS,
    dateField,
    dateRange: { from: '2028-02-29', to: '2028-02-29' },
  };

  expect(matchesServiceFilters(service, filters)).toBe(expected);
});
