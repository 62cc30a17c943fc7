import { buildCustomer, buildFollowUp } from '../../dev/sample/recordBuilders';
import { amy, ben, carmen, listLiveRecords, manager, server } from '../support/server';
import {
  chooseOption,
  getButton,
  getDialog,
  getField,
  getItems,
  getRadio,
  getText,
  listRowTexts,
  openTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

const chan = buildCustomer({
  id: 'chan',
  name: '陳大文',
  otherName: 'Chan Tai Man',
  phone: '+85291234567',
  source: 'referral',
  level: 'A',
  ownerId: amy.id,
  collaboratorIds: [ben.id],
  createdAt: 3000,
});
const lai = buildCustomer({
  id: 'lai',
  name: '陳麗華',
  source: 'event',
  level: 'A',
  ownerId: amy.id,
  createdAt: 2000,
});
const alice = buildCustomer({
  id: 'alice',
  name: 'Alice Ho',
  source: 'event',
  level: 'B',
  ownerId: carmen.id,
  createdAt: 1000,
});
const insertCustomers = () => server.insertRecords({ customers: [chan, lai, alice] });

test('acceptance 2: a customer added to the empty list appears under Responsible', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await expect(getText(page, 'No customers yet')).toBeVisible();

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('陳大文');
  await getField(page, 'Source').selectOption('referral');
  await getField(page, 'Level').selectOption('A');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Referral')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getRadio(page, 'Responsible')).toBeChecked();
  await expect(getItems(page, 'customer-row')).toHaveText([/陳大文.*Level A/]);
  await expect
    .poll(() => listLiveRecords('customers'))
    .toMatchObject([{ name: '陳大文', source: 'referral', level: 'A', ownerId: amy.id }]);
});

test('acceptance 3: a collaborator sees the customer without a Delete button', async ({
  openApp,
}) => {
  await insertCustomers();
  const page = await openApp(ben);

  await getRadio(page, 'Collaborating').click();
  await getText(page, chan.name).click();

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('a new customer and its progress reach a collaborator live, and no other staff', async ({
  openApp,
}) => {
  const [ownerPage, collaboratorPage, otherPage] = await Promise.all(
    [amy, ben, carmen].map((account) => openApp(account)),
  );
  await openTab(collaboratorPage, 'Follow-ups');

  await getButton(ownerPage, 'Add customer').click();
  await getField(ownerPage, 'Name').fill('黃美玲');
  await getField(ownerPage, 'Phone').fill('９１２３-４５６７');
  await expect(getText(ownerPage, 'Will be saved as +852 9123 4567')).toBeVisible();
  await getButton(ownerPage, 'Collaborators: None').click();
  await ownerPage.getByRole('checkbox', { name: ben.displayName }).click();
  await getButton(ownerPage, 'Done').click();
  await getButton(ownerPage, 'Save').click();
  await getButton(ownerPage, 'Add follow-up').click();
  await getField(ownerPage, 'Note').fill('想了解公司秘書服務');
  await getButton(ownerPage, 'Save').click();
  await getItems(ownerPage, 'timeline-entry').click();
  await getButton(ownerPage, 'Update progress').click();
  await getRadio(ownerPage, 'Proposal').click();
  await expect(getItems(ownerPage, 'history-entry')).toHaveCount(2);
  await ownerPage.reload();

  await expect(getItems(ownerPage, 'history-entry')).toHaveText([/Proposal/, /New/]);
  await expect(getItems(collaboratorPage, 'follow-up-row')).toHaveText([
    /黃美玲.*Proposal.*想了解公司秘書服務/,
  ]);
  await getRadio(otherPage, 'Collaborating').click();
  await expect(getText(otherPage, 'No customers yet')).toBeVisible();
  await openTab(otherPage, 'Follow-ups');
  await expect(getText(otherPage, 'No follow-ups yet')).toBeVisible();
});

test('search matches either script, the other name and a formatted phone number', async ({
  openApp,
}) => {
  await insertCustomers();
  const page = await openApp(amy);

  for (const [query, expectedName] of [
    ['陈丽华', /陳麗華/],
    ['man chan', /陳大文/],
    ['麗', /陳麗華/],
    ['+852 9123-4567', /陳大文/],
  ]) {
    await getField(page, 'Search').fill(query);
    await expect(getItems(page, 'customer-row')).toHaveText([expectedName]);
  }
});

test('filters combine, and Clear removes them together with the search', async ({ openApp }) => {
  await insertCustomers();
  const page = await openApp(manager);

  await chooseOption(page, 'Source', 'Event');
  await chooseOption(page, 'Owner', 'Amy');
  await chooseOption(page, 'Level', 'A');
  await expect(getItems(page, 'customer-row')).toHaveText([/陳麗華/]);
  await getField(page, 'Search').fill('nobody');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await getButton(page, 'Clear').click();

  await expect(getItems(page, 'customer-row')).toHaveCount(3);
  await expect(getField(page, 'Search')).toHaveValue('');
});

test('sorting by name reorders the list', async ({ openApp }) => {
  await insertCustomers();
  const page = await openApp(manager);
  const getFirstRow = async () => (await listRowTexts(page, 'customer-row'))[0];
  await expect.poll(getFirstRow).toContain(chan.name);

  await chooseOption(page, 'Sort', 'A to Z');

  await expect.poll(getFirstRow).toContain(alice.name);
});

test('invalid fields block the save and show their errors', async ({ openApp }) => {
  const page = await openApp(amy);
  await page.goto('/customers/new');

  await getField(page, 'Phone').fill('1234');
  await getField(page, 'E-mail').fill('chan@');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText([
    'This is required',
    'Enter 8 to 15 digits',
    'Enter a valid e-mail address',
  ]);
});

test('a half-written form survives a reload', async ({ openApp }) => {
  const page = await openApp(amy);
  await page.goto('/customers/new');
  await getField(page, 'Name').fill('寫到一半');
  await getButton(page, 'More details').click();

  await page.reload();

  await expect(getField(page, 'Name')).toHaveValue('寫到一半');
});

test('leaving a changed form asks first', async ({ openApp }) => {
  const page = await openApp(amy);
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('寫到一半');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('寫到一半');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Add customer').click();
  await expect(getField(page, 'Name')).toHaveValue('');
});

test('a change of owner moves the customer and its follow-ups between devices', async ({
  openApp,
}) => {
  const followUps = [1, 2, 3, 4, 5].map((index) => buildFollowUp(lai, { id: `call${index}` }));
  await server.insertRecords({ customers: [lai], followUps });
  const [oldOwnerPage, newOwnerPage] = await Promise.all([openApp(amy), openApp(carmen)]);
  await openTab(newOwnerPage, 'Follow-ups');

  await oldOwnerPage.goto('/customers/lai/edit');
  await chooseOption(oldOwnerPage, 'Owner', 'Carmen');
  await getButton(oldOwnerPage, 'Save').click();

  await expect(getText(oldOwnerPage, 'No customers yet')).toBeVisible();
  await expect(getItems(newOwnerPage, 'follow-up-row')).toHaveCount(5);
});

test('deleting a customer counts and removes its follow-ups', async ({ openApp }) => {
  await server.insertRecords({ customers: [lai], followUps: [buildFollowUp(lai, { id: 'call' })] });
  const page = await openApp(amy);
  await page.goto('/customers/lai');

  await getButton(page, 'Delete').click();
  await expect(getDialog(page)).toContainText('1 follow-up and 0 services');
  await getButton(getDialog(page), 'Delete').click();

  await expect(getText(page, 'No customers yet')).toBeVisible();
  await expect.poll(() => listLiveRecords('followUps')).toEqual([]);
});

test('a tap on the open tab scrolls its list back to Today', async ({ openApp }) => {
  const customers = Array.from({ length: 20 }, (_, index) => ({ ...lai, id: `lai-${index}` }));
  await server.insertRecords({ customers });
  const page = await openApp(amy);
  await getItems(page, 'customer-row').first().hover();
  await page.mouse.wheel(0, 1000);
  await expect(getItems(page, 'today-block')).not.toBeInViewport();

  await openTab(page, 'Customers');

  await expect(getItems(page, 'today-block')).toBeInViewport();
});
