import {
  getResults,
  getResultsBySource,
  groupByStage,
  groupCallsByOwner,
} from '@sampan/domain/insights/figures';
import { DEFAULT_COLD_AFTER_DAYS } from '@sampan/domain/today/firmSettings';
import { describe, expect, test } from 'vitest';

import { generateFirm } from '../../dev/sample/generateFirm';
import {
  buildCustomerCreation,
  buildFollowUpCreation,
  parseHongKongTime,
} from '../support/editPayloads';
import { amy, createMemoryFirm, manager } from './memoryFirm';

// The expected values are counted from the raw follow-ups, without the domain's helpers.

const TODAY = '2027-01-11';
const records = generateFirm({
  seed: 9,
  staffCount: 8,
  customerCount: 900,
  followUpCount: 6000,
  now: parseHongKongTime(`${TODAY} 08:00`),
});
const customersById = new Map(records.customers.map((customer) => [customer.id, customer]));
const firm = createMemoryFirm();
firm.database.insertRecords(records);

const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Hong_Kong' });
const toDate = (instant) => dateFormat.format(instant);
const isBetween = (instant, from, to) =>
  instant !== null && toDate(instant) >= from && toDate(instant) <= to;
const listHistory = ({ id }) => records.followUps.filter(({ customerId }) => customerId === id);

function countBy(items, getKey) {
  const counts = {};
  for (const item of items) counts[getKey(item)] = (counts[getKey(item)] ?? 0) + 1;
  return counts;
}

describe.each([
  {
    actor: manager,
    staffId: null,
    unit: 'quarter',
    from: '2026-10-01',
    to: '2026-12-31',
    weekCount: 14,
  },
  {
    actor: manager,
    staffId: amy.id,
    unit: 'month',
    from: '2026-11-01',
    to: '2026-11-30',
    weekCount: 6,
  },
  { actor: amy, staffId: amy.id, unit: 'week', from: '2026-11-16', to: '2026-11-22', weekCount: 1 },
])('the $unit of $staffId as $actor.role', ({ actor, staffId, unit, from, to, weekCount }) => {
  const followUps = records.followUps.filter(
    (followUp) => staffId === null || followUp.staffId === staffId,
  );
  const listBetween = (start, end) =>
    followUps.filter(({ occurredAt }) => isBetween(occurredAt, start, end));
  const closings = followUps.filter(
    ({ stage, stageChosenAt }) =>
      ['won', 'lost'].includes(stage) && isBetween(stageChosenAt, from, to),
  );
  const getActivity = () =>
    firm.callFunction(actor, 'getActivity', { unit, date: '2026-11-18', staffId });

  test('follow-ups per week', async () => {
    const { weeks } = await getActivity();

    expect([weeks.length, weeks[0].from, weeks.at(-1).to]).toEqual([weekCount, from, to]);
    expect(weeks.map(({ followUpCount }) => followUpCount)).toEqual(
      weeks.map((week) => listBetween(week.from, week.to).length),
    );
  });

  test('follow-ups per person', async () => {
    expect((await getActivity()).followUpCountsByStaffId).toMatchObject(
      countBy(listBetween(from, to), (followUp) => followUp.staffId),
    );
  });

  test('won, lost and win rate, without courtesy calls', async () => {
    const { won, lost, winRate } = getResults((await getActivity()).closings, customersById);

    const wonCount = closings.filter(({ stage }) => stage === 'won').length;
    expect([won.length, lost.length, winRate]).toEqual([
      wonCount,
      closings.length - wonCount,
      closings.length ? wonCount / closings.length : null,
    ]);
  });

  test('won and lost by source', async () => {
    const results = getResultsBySource((await getActivity()).closings, customersById);

    const labels = results.flatMap(({ source, won, lost }) => [
      ...won.map(() => `${source} won`),
      ...lost.map(() => `${source} lost`),
    ]);
    expect(countBy(labels, String)).toEqual(
      countBy(
        closings,
        ({ customerId, stage }) => `${customersById.get(customerId).source} ${stage}`,
      ),
    );
  });
});

test('the funnel counts each customer once, at its current stage', () => {
  const counts = Object.fromEntries(
    groupByStage(records.customers).map(({ stage, customers }) => [stage, customers.length]),
  );

  expect(counts).toEqual(
    countBy(records.customers, (customer) => listHistory(customer).at(-1)?.stage ?? 'new'),
  );
});

test("one person's overdue and going-cold counts", () => {
  const expectedCounts = countBy(
    records.customers.filter(({ ownerId }) => ownerId === amy.id),
    (customer) => {
      const history = listHistory(customer);
      const { nextActionAt, stage } = history.at(-1) ?? {};
      if (nextActionAt) return toDate(nextActionAt) < TODAY ? 'overdue' : 'other';
      const reachedAt =
        history.findLast(({ outcome }) => outcome === 'reached')?.occurredAt ?? customer.createdAt;
      const dayCount = (Date.parse(TODAY) - Date.parse(toDate(reachedAt))) / 86_400_000;
      const canGoCold = !['won', 'lost'].includes(stage) && !customer.noMarketingAt;
      return canGoCold && dayCount >= { A: 7, B: 14, C: 30, D: 60 }[customer.level]
        ? 'goingCold'
        : 'other';
    },
  );

  const { overdue, goingCold } = groupCallsByOwner(
    records.customers,
    TODAY,
    DEFAULT_COLD_AFTER_DAYS,
  ).get(amy.id);

  expect(expectedCounts).toMatchObject({ overdue: overdue.length, goingCold: goingCold.length });
});

test.each([null, manager.id])('staff cannot request the figures of %s', async (staffId) => {
  const request = firm.callFunction(amy, 'getActivity', { unit: 'week', date: TODAY, staffId });

  await expect(request).rejects.toMatchObject({ details: { reason: 'notAllowed' } });
});

test.each([
  [['won', 'won'], 1],
  [['won', 'proposal', 'won'], 2],
])('choosing the stages %j for one customer counts %i wins', async (stages, expectedCount) => {
  const smallFirm = createMemoryFirm();
  const creations = stages.map((stage, index) =>
    buildFollowUpCreation(`call${index}`, 'chan', {
      stage,
      stageChosenAt: smallFirm.getTime() + index,
    }),
  );
  await smallFirm.applyEdits(amy, buildCustomerCreation('chan', amy.id), ...creations);

  const { closings } = await smallFirm.callFunction(manager, 'getActivity', {
    unit: 'week',
    date: TODAY,
    staffId: null,
  });

  expect(closings).toHaveLength(expectedCount);
});
