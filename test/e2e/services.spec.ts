import { buildCustomer, buildServiceRecord } from '../../dev/sample/recordBuilders';
import { amy, ben, listLiveRecords, readRecord, server } from '../support/server';
import {
  chooseOption,
  getButton,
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

test.beforeEach(() =>
  server.insertRecords({
    customers: [chan],
    serviceRecords: [
      { id: 'contract', type: 'legal', status: 'in_progress', notes: 'Contract review' },
      { id: 'trademark', type: 'legal', status: 'pending' },
      { id: 'payroll', type: 'hr', status: 'in_progress' },
      {
        id: 'return',
        notes: '周年申報',
        startDate: '2027-02-01',
        dueDate: '2027-03-01',
        repeatsYearly: true,
      },
    ].map((fields) => buildServiceRecord(chan, fields)),
  }),
);

async function saveStatus(page, status) {
  await getRadio(page, status).click();
  await getButton(page, 'Save').click();
}

test('acceptance 8: type and status filters combine, and clearing restores all four', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await openTab(page, 'Services');

  await chooseOption(page, 'Type', 'Legal');
  await chooseOption(page, 'Status', 'In progress');
  await expect(getItems(page, 'service-row')).toHaveText([/Contract review/]);
  await getButton(page, 'Clear').click();

  await expect(getItems(page, 'service-row')).toHaveCount(4);
});

test('in Vancouver, a service found by its notes is due on 1 March', async ({ openApp }) => {
  const page = await openApp(amy, { timezoneId: 'America/Vancouver' });
  await openTab(page, 'Services');

  await getField(page, 'Search').fill('大文 申报');

  await expect(getItems(page, 'service-row')).toHaveText([/Due 1 Mar 2027/]);
});

test('the form rejects a due date before the start date, then saves the corrected one', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await page.goto('/customers/chan');
  await getButton(page, 'Add service').click();

  await getField(page, 'Start date').fill('2027-05-10');
  await getField(page, 'Due date').fill('2027-05-09');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The due date must be on or after the start date')).toBeVisible();
  await getField(page, 'Due date').fill('2027-05-10');
  await getButton(page, 'Save').click();

  await expect.poll(() => listLiveRecords('serviceRecords')).toHaveLength(5);
});

test("a collaborator edits the notes and the customer's phone on the detail", async ({
  openApp,
}) => {
  const page = await openApp(ben);
  await page.goto('/services/contract');

  await getField(page, 'Notes').fill('Second draft sent');
  await getField(page, 'Phone').fill('9123 4567');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readRecord('customers', chan.id))
    .toMatchObject({ phone: '+85291234567', updatedBy: ben.id });
  expect(await readRecord('serviceRecords', 'contract')).toMatchObject({
    notes: 'Second draft sent',
  });
});

test('completing a service locks its due date', async ({ openApp }) => {
  const page = await openApp(amy);
  await page.goto('/services/contract');

  await saveStatus(page, 'Completed');
  await expect(getText(page, 'Saved')).toBeVisible();
  await getButton(page, 'Edit').click();

  await expect(getField(page, 'Due date')).toBeDisabled();
});

test("completing a yearly service offers next year's once", async ({ openApp }) => {
  const page = await openApp(amy);
  await page.goto('/services/return');
  const expectSavedStatus = (status) =>
    expect.poll(() => readRecord('serviceRecords', 'return')).toMatchObject({ status });

  await saveStatus(page, 'Completed');
  await getButton(page, 'Add next year’s').click();
  await saveStatus(page, 'In progress');
  await expectSavedStatus('in_progress');
  await saveStatus(page, 'Completed');
  await expectSavedStatus('completed');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  const services = await listLiveRecords('serviceRecords');
  expect(services.filter(({ dueDate }) => dueDate === '2028-03-01')).toHaveLength(1);
});

test("next year's service goes to whoever renews it when its owner is disabled", async ({
  openApp,
}) => {
  await server.firestore.doc(`staff/${amy.id}`).update({ active: false });
  const page = await openApp(ben);
  await page.goto('/services/return');

  await saveStatus(page, 'Completed');
  await getButton(page, 'Add next year’s').click();

  await expect
    .poll(() => readRecord('serviceRecords', 'return_renewal1'))
    .toMatchObject({ ownerId: ben.id });
});
