import { mergeCustomersContract } from '@sampan/domain/merge/mergeCustomers';
import { DAY_MS } from '@sampan/domain/time/durations';
import { toCalendarDate } from '@sampan/domain/time/hongKongTime';

import { buildCustomer, buildFollowUp } from '../../dev/sample/recordBuilders';
import { connectClient } from '../support/client';
import { amy, ben, listLiveRecords, manager, readRecord, server } from '../support/server';
import {
  chooseOption,
  getButton,
  getDialog,
  getField,
  getItems,
  getRadio,
  getText,
  openTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

const chan = buildCustomer({
  id: 'chan',
  name: '陳大文',
  ownerId: amy.id,
  collaboratorIds: [ben.id],
});
const alice = buildCustomer({ id: 'alice', name: 'Alice Ho', ownerId: amy.id });

function formatDate(instant) {
  const format = (options) =>
    new Date(instant).toLocaleDateString('en-US', { timeZone: 'Asia/Hong_Kong', ...options });
  return [{ day: 'numeric' }, { month: 'short' }, { year: 'numeric' }].map(format).join(' ');
}

const insertThreeFollowUps = () =>
  server.insertRecords({
    customers: [chan, alice],
    followUps: [
      buildFollowUp(chan, {
        id: 'first',
        stage: 'contacted',
        note: 'Intro call',
        occurredAt: Date.now() - 20 * DAY_MS,
      }),
      buildFollowUp(chan, {
        id: 'second',
        stage: 'proposal',
        note: 'Sent the quote\nSecond line',
        method: 'email',
        staffId: ben.id,
      }),
      buildFollowUp(alice, { id: 'third', stage: 'won', note: 'Signed', method: 'meeting' }),
    ],
  });

test("acceptance 4: a follow-up sets today's date on the customer and has one history entry", async ({
  openApp,
}) => {
  await server.insertRecords({ customers: [chan] });
  const page = await openApp(amy);

  await getText(getItems(page, 'customer-row'), chan.name).click();
  await getButton(page, 'Add follow-up').click();
  await getField(page, 'Stage').selectOption('contacted');
  await getButton(page, 'Save').click();
  await getItems(page, 'timeline-entry').click();
  await expect(getItems(page, 'history-entry')).toHaveText([/Contacted/]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getItems(page, 'customer-row')).toContainText(formatDate(Date.now()));
  await expect
    .poll(() => readRecord('customers', chan.id))
    .toMatchObject({ stage: 'contacted', lastFollowUpAt: expect.any(Number) });
});

test('acceptance 5: the stage filter shows only matching follow-ups', async ({ openApp }) => {
  await insertThreeFollowUps();
  const page = await openApp(amy);
  await openTab(page, 'Follow-ups');
  await expect(getItems(page, 'follow-up-row')).toHaveCount(3);

  await chooseOption(page, 'Stage', 'Proposal');

  await expect(getItems(page, 'follow-up-row')).toHaveText([/Sent the quote/]);
  await expect(getItems(page, 'follow-up-row')).not.toContainText('Second line');
});

test('the date, customer, mine-only and method filters each narrow the list', async ({
  openApp,
}) => {
  await insertThreeFollowUps();
  const page = await openApp(amy);
  await openTab(page, 'Follow-ups');
  const rows = getItems(page, 'follow-up-row');

  await chooseOption(page, 'Customer', chan.name);
  await expect(rows).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Mine only' }).click();
  await expect(rows).toHaveText([/Intro call/]);
  await getButton(page, 'Clear').click();
  await getButton(page, 'Date').click();
  await getButton(page, 'Last 7 days').click();
  await expect(rows).toHaveCount(2);
  await chooseOption(page, 'Method', 'Meeting');
  await expect(rows).toHaveText([/Signed/]);
});

test('the form rejects a future date', async ({ openApp }) => {
  await server.insertRecords({ customers: [chan] });
  const page = await openApp(amy);
  await page.goto('/follow-ups/new?customerId=chan');

  await getField(page, 'Date').fill(toCalendarDate(Date.now() + 2 * DAY_MS));
  await getButton(page, 'Save').click();

  await expect(getText(page, 'The date and time cannot be in the future')).toBeVisible();
});

test('won needs a confirmation, and is then final for staff', async ({ openApp }) => {
  await insertThreeFollowUps();
  const page = await openApp(amy);
  await page.goto('/follow-ups/first');

  await getButton(page, 'Update progress').click();
  await getRadio(page, 'Won').click();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'This stage is final')).toBeVisible();
  await expect(getButton(page, 'Update progress')).toHaveCount(0);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('a manager reopens a won follow-up', async ({ openApp }) => {
  await insertThreeFollowUps();
  const page = await openApp(manager);
  await page.goto('/follow-ups/third');

  await getButton(page, 'Update progress').click();
  await getRadio(page, 'Negotiating').click();

  await expect
    .poll(() => readRecord('customers', alice.id))
    .toMatchObject({ stage: 'negotiating' });
});

test('an open stage for a won customer is confirmed as new business', async ({ openApp }) => {
  await insertThreeFollowUps();
  const page = await openApp(amy);
  await page.goto('/follow-ups/new?customerId=alice');
  await expect(getField(page, 'Stage')).toHaveValue('won');

  await getField(page, 'Stage').selectOption('contacted');
  await getButton(page, 'Save').click();
  await getButton(page, 'New business').click();

  await expect.poll(() => readRecord('customers', alice.id)).toMatchObject({ stage: 'contacted' });
  expect(await readRecord('followUps', 'third')).toMatchObject({ stage: 'won' });
});

test('deleting the newest follow-up moves the last follow-up date back', async ({ openApp }) => {
  await insertThreeFollowUps();
  const page = await openApp(ben);
  await page.goto('/follow-ups/second');

  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
  await getRadio(page, 'Collaborating').click();

  await expect(getItems(page, 'customer-row')).toContainText(formatDate(Date.now() - 20 * DAY_MS));
  await expect
    .poll(() => readRecord('customers', chan.id))
    .toMatchObject({ lastFollowUpId: 'first' });
});

test('a note whose customer is merged while it is typed goes to the survivor', async ({
  openApp,
}) => {
  await server.insertRecords({ customers: [chan, alice] });
  const page = await openApp(amy);
  await page.goto(`/follow-ups/new?customerId=${alice.id}`);
  await getField(page, 'Note').fill('Wants a quote');
  const { callFunction } = await connectClient(manager);
  await callFunction(mergeCustomersContract.name, {
    survivorId: chan.id,
    duplicateId: alice.id,
    fieldsFromDuplicate: [],
  });
  await expect(page.getByRole('button', { name: /^Customer.*陳大文/ })).toBeVisible();

  await getButton(page, 'Save').click();

  await expect
    .poll(() => listLiveRecords('followUps'))
    .toMatchObject([{ customerId: chan.id, note: 'Wants a quote' }]);
});

test('adding a first customer from the picker returns to the half-written follow-up', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await page.goto('/follow-ups/new');
  await getField(page, 'Note').fill('Wants a quote');
  await page.getByRole('button', { name: /^Customer/ }).click();
  await getButton(getDialog(page), 'Add customer').click();
  await getField(page, 'Name').fill('陳大文');

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Note')).toHaveValue('Wants a quote');
});
