import { readSheet } from 'read-excel-file/node';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import { BIG5_FILE, buildWorkbook } from '../support/importFiles';
import { amy, ben, listLiveRecords, manager, server } from '../support/server';
import {
  chooseOption,
  getButton,
  getDialog,
  getField,
  getItems,
  getRadio,
  getText,
} from './support/actions';
import { expect, test } from './support/fixtures';

const chan = buildCustomer({ id: 'chan', name: '陳大文', phone: '+85291234567', ownerId: amy.id });
const wong = buildCustomer({
  id: 'wong',
  name: '黃美玲',
  email: 'wong@acme.example',
  level: 'A',
  ownerId: ben.id,
});

async function openImportWithFile(page, name, buffer) {
  await getButton(page, 'Menu').click();
  await getButton(getDialog(page), 'Import customers').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('customers from a Chinese workbook appear in search and in Today', async ({ openApp }) => {
  await server.insertRecords({ customers: [chan] });
  const workbook = await buildWorkbook({
    封面: [['客戶名單']],
    客戶: [
      ['二〇二四年客戶名單'],
      ['姓名', '公司名稱', '手提電話', '級別', '最後聯絡日期'],
      ['陳大文', '大文貿易', 91234567, 'A', null],
      ['陳麗華', '麗華顧問', 61234567, 'A', '3/4/2024'],
      ['李志強', '志強物流', '8.6138E+12', 'B', null],
    ],
  });
  const page = await openApp(amy);

  await openImportWithFile(page, '客戶.xlsx', workbook);
  await expect(getButton(page, '手提電話: Mobile')).toBeVisible();
  await getButton(page, 'Preview').click();
  await expect(getField(page, 'Already present: 1')).toBeVisible();
  await expect(getText(page, 'Last contact 3 Apr 2024')).toBeVisible();
  await getRadio(page, '4 March (month first)').click();
  await expect(getText(page, 'Last contact 4 Mar 2024')).toBeVisible();
  await getButton(page, 'Import 2 customers').click();
  await expect(getField(page, 'Added: 2')).toBeVisible();
  await expect(getItems(page, 'import-problem')).toContainText(/Line 5.*8\.6138E\+12/);

  await getButton(page, 'View customers').click();
  await page.getByPlaceholder('Name, company or phone').fill('陈丽华');
  await expect(getItems(page, 'customer-row')).toHaveText([/陳麗華/]);
  await page.goto('/today');
  await expect(getText(page, '陳麗華')).toBeVisible();
  await expect(getText(page, '李志強')).toHaveCount(0);
});

test('a Big5 file is imported with a chosen encoding and a corrected column', async ({
  openApp,
}) => {
  const page = await openApp(amy);

  await openImportWithFile(page, 'customers.csv', BIG5_FILE);
  await page.getByRole('button', { name: /Big5.*陳大文/ }).click();
  await chooseOption(page, '電話', 'Other phone');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Import 2 customers').click();

  await expect(getField(page, 'Added: 2')).toBeVisible();
  expect(await listLiveRecords('customers')).toContainEqual(
    expect.objectContaining({ name: '陳大文', otherPhone: '+85291234567' }),
  );
});

test('an import whose response is lost resumes without adding anyone twice', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/runImport', dropResponse, { times: 1 });
  await openImportWithFile(page, 'customers.csv', Buffer.from('Name\nChan\nWong\n'));
  await getButton(page, 'Preview').click();
  await getButton(page, 'Import 2 customers').click();

  await getButton(page, 'Resume import').click();

  await expect(getField(page, 'Added: 2')).toBeVisible();
  expect(await listLiveRecords('customers')).toHaveLength(2);
});

test('a manager exports the customer list as filtered', async ({ openApp }) => {
  await server.insertRecords({ customers: [chan, wong] });
  const page = await openApp(manager);
  await chooseOption(page, 'Level', 'A');

  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Excel workbook (.xlsx)').click();

  const rows = await readSheet(await (await download).path());
  expect(rows.map(([name]) => name)).toEqual(['Name', '黃美玲']);
});

test('the customer form warns of duplicates and still saves', async ({ openApp }) => {
  await server.insertRecords({ customers: [chan, wong] });
  const page = await openApp(amy);
  await getButton(page, 'Add customer').click();

  await getField(page, 'Name').fill('Peter Lee');
  await getField(page, 'Phone').fill('9123 4567');
  await getField(page, 'E-mail').fill('Wong@acme.example');

  await expect(getButton(page, 'View 陳大文')).toBeVisible();
  await expect(getText(page, `looked after by ${ben.displayName}`)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => listLiveRecords('customers')).toHaveLength(3);
});
