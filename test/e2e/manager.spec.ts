import { buildCustomer, buildFollowUp, buildServiceRecord } from '../../dev/sample/recordBuilders';
import { amy, ben, carmen, listLiveRecords, manager, server } from '../support/server';
import {
  chooseOption,
  disconnectFirebase,
  getButton,
  getDialog,
  getItems,
  getRadio,
  getText,
  waitForStoredReplica,
} from './support/actions';
import { expect, test } from './support/fixtures';

const chan = buildCustomer({
  id: 'chan',
  name: '陳大文',
  phone: '+85291234567',
  source: 'referral',
  ownerId: amy.id,
  createdAt: 1000,
});
const duplicate = buildCustomer({
  id: 'duplicate',
  name: 'Chan Tai Man',
  phone: '+85291234567',
  level: 'A',
  ownerId: ben.id,
  createdAt: 2000,
});
const wong = buildCustomer({ id: 'wong', name: '黃美玲', source: 'event', ownerId: amy.id });

test.beforeEach(() => {
  const occurredAt = Date.now();
  return server.insertRecords({
    customers: [chan, duplicate, wong],
    serviceRecords: [buildServiceRecord(chan, { id: 'payroll' })],
    followUps: [
      buildFollowUp(chan, { id: 'win', stage: 'won', occurredAt }),
      buildFollowUp(chan, { id: 'courtesy', stage: 'won', stageChosenAt: null, occurredAt }),
      buildFollowUp(wong, { id: 'loss', stage: 'lost', occurredAt }),
      buildFollowUp(duplicate, { id: 'call', occurredAt }),
    ],
  });
});

async function openFromMenu(page, label) {
  await getButton(page, 'Menu').click();
  await getButton(getDialog(page), label).click();
}

async function handOverTo(page, ...recipients) {
  await getButton(page, 'To: None').click();
  for (const { displayName } of recipients)
    await page.getByRole('checkbox', { name: displayName }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Hand over').click();
}

async function deleteChan(page) {
  await page.goto('/customers/chan');
  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
  await openFromMenu(page, 'Recently deleted');
}

test('manager: insights count a win once, and each figure opens its records', async ({
  openApp,
}) => {
  const page = await openApp(manager);
  await openFromMenu(page, 'Insights');

  await expect(getButton(page, '50% Win rate')).toBeVisible();
  await expect(getButton(page, 'Referral 1 won, 0 lost · 100%')).toBeVisible();
  await getButton(getItems(page, 'results'), '1 Won').click();
  await expect(getItems(page, 'customer-row')).toHaveText([/陳大文/]);
  await getButton(page, 'Back').click();
  await getButton(page, '3 Follow-ups').click();
  await expect(getItems(page, 'follow-up-row')).toHaveCount(3);
});

test('manager: offline, insights show the last figures with their time', async ({ openApp }) => {
  const page = await openApp(manager);
  await openFromMenu(page, 'Insights');
  await expect(getButton(page, '50% Win rate')).toBeVisible();
  await waitForStoredReplica(page, manager);

  await disconnectFirebase(page);
  await page.reload();

  await expect(getButton(page, '50% Win rate')).toBeVisible();
  await expect(getText(page, 'Figures as of')).toBeVisible();
});

test("manager: a hand-over resumes after a failure and empties the old owner's list", async ({
  openApp,
}) => {
  const [page, oldOwnerPage] = await Promise.all([openApp(manager), openApp(amy)]);
  await expect(getItems(oldOwnerPage, 'customer-row')).toHaveCount(2);
  await openFromMenu(page, 'Hand over customers');
  await chooseOption(page, 'From', 'Amy');
  await expect(getItems(page, 'hand-over-preview')).toContainText('Customers2Open services1');
  await page.route('**/continueHandOver', (route) => route.abort(), { times: 1 });

  await handOverTo(page, ben, carmen);
  await getButton(page, 'Resume').click();

  await expect(getText(page, 'Hand-over complete')).toBeVisible();
  await expect(getText(oldOwnerPage, 'No customers yet')).toBeVisible();
});

test('manager: only the customers selected in the list are handed over', async ({ openApp }) => {
  const page = await openApp(manager);

  await getButton(page, 'Select customers').click();
  await page.getByRole('checkbox', { name: wong.name }).click();
  await getButton(page, 'Hand over (1)').click();
  await handOverTo(page, carmen);

  await expect(getText(page, 'Hand-over complete')).toBeVisible();
  expect((await listLiveRecords('customers')).map(({ ownerId }) => ownerId)).toEqual([
    amy.id,
    ben.id,
    carmen.id,
  ]);
});

test('manager: a restored customer has its follow-ups, services and a history entry', async ({
  openApp,
}) => {
  const page = await openApp(manager);
  await deleteChan(page);
  await expect.poll(() => listLiveRecords('serviceRecords')).toEqual([]);

  await getButton(page, 'Restore').click();
  await expect(getText(page, 'Nothing was deleted recently')).toBeVisible();
  await page.goto('/customers/chan');

  await expect(getItems(page, 'timeline-entry')).toHaveCount(2);
  await expect(getItems(page, 'service-row')).toHaveCount(1);
  await expect(getItems(page, 'ownership-event')).toHaveText([/Restored.*Victor Lam/]);
});

test('manager: erasing removes a deleted customer at once', async ({ openApp }) => {
  const page = await openApp(manager);
  await deleteChan(page);

  await getButton(page, 'Erase now').click();
  await getButton(getDialog(page), 'Erase now').click();

  await expect(getText(page, 'Nothing was deleted recently')).toBeVisible();
  expect(await server.database.queryDocuments({ collection: 'trash/chan/followUps' })).toEqual([]);
});

test('manager: a merge keeps the chosen field, all follow-ups and the other owner', async ({
  openApp,
}) => {
  const page = await openApp(manager);
  await openFromMenu(page, 'Likely duplicates');

  await getItems(page, 'duplicate-pair').click();
  await getRadio(page, 'A').click();
  await getButton(page, 'Merge').click();
  await getButton(getDialog(page), 'Merge').click();

  await expect(getItems(page, 'timeline-entry')).toHaveCount(3);
  await expect(getText(page, 'Level A')).toBeVisible();
  await expect(getItems(page, 'ownership-event')).toHaveText([
    /Added as collaborator: Ben/,
    /Merged with Chan Tai Man/,
  ]);
});
