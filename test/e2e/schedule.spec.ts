import { text as readStream } from 'node:stream/consumers';

import { MINUTE_MS } from '@sampan/domain/time/durations';
import { addCalendarDays, toCalendarDate, toInstant } from '@sampan/domain/time/hongKongTime';
import { listWeekDates } from '@sampan/domain/time/calendar';

import { buildCustomer, buildScheduleEntry } from '../../dev/sample/recordBuilders';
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

// Next week, so that no test depends on the time of day at which it runs.
const [, TUESDAY, , THURSDAY, FRIDAY] = listWeekDates(
  addCalendarDays(toCalendarDate(Date.now()), 7),
);
const chan = buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id });

const insertEntry = (fields = {}) =>
  server.insertRecords({
    customers: [chan],
    scheduleEntries: [
      buildScheduleEntry({
        id: 'review',
        ownerId: amy.id,
        customerId: chan.id,
        title: 'Proposal review',
        start: toInstant(FRIDAY, '15:00'),
        ...fields,
      }),
    ],
  });

async function openNextWeek(page) {
  await openTab(page, 'Schedule');
  await getRadio(page, 'Week').click();
  await getButton(page, 'Next week').click();
}

test("acceptance 6: All staff is hidden from staff, and shows a manager other people's entries", async ({
  openApp,
}) => {
  await insertEntry();
  const [staffPage, managerPage] = await Promise.all([openApp(ben), openApp(manager)]);

  await openNextWeek(staffPage);
  await expect(getText(staffPage, 'Nothing scheduled')).toBeVisible();
  await expect(getRadio(staffPage, 'All staff')).toHaveCount(0);

  await openNextWeek(managerPage);
  await getRadio(managerPage, 'All staff').click();
  await expect(getItems(managerPage, 'entry-row')).toHaveText([
    /15:00 – 16:00.*Proposal review.*陳大文.*Amy Wong/,
  ]);
  await chooseOption(managerPage, 'Person', 'Ben');
  await expect(getItems(managerPage, 'entry-row')).toHaveCount(0);
});

test('acceptance 7: an end before the start blocks the save with a message', async ({
  openApp,
}) => {
  const page = await openApp(amy);
  await page.goto(`/schedule/new?date=${FRIDAY}`);

  await getField(page, 'Title').fill('Review');
  await getField(page, 'End time').fill('09:00');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'The end must be at or after the start')).toBeVisible();
  expect(await listLiveRecords('scheduleEntries')).toEqual([]);
});

for (const timezoneId of ['America/Vancouver', 'Asia/Tokyo']) {
  test(`in ${timezoneId}, an all-day entry marks only its Hong Kong day`, async ({ openApp }) => {
    const page = await openApp(amy, { timezoneId });
    await openNextWeek(page);

    await getButton(page, 'Add schedule').click();
    await getField(page, 'Title').fill('Trade fair');
    await page.getByRole('switch', { name: 'All-day' }).click();
    await getField(page, 'Start').fill(FRIDAY);
    await getButton(page, 'Save').click();

    await expect(page.getByRole('radio', { name: '1 entry' })).toHaveText([/^Fri/]);
    await expect
      .poll(() => listLiveRecords('scheduleEntries'))
      .toMatchObject([
        {
          start: Date.parse(`${FRIDAY}T00:00+08:00`),
          end: Date.parse(`${FRIDAY}T23:59+08:00`),
          reminderMinutes: null,
        },
      ]);
  });
}

test('in Vancouver, moving 15:00 to 11:00 keeps the length and moves the reminder, in HKT', async ({
  openApp,
}) => {
  await insertEntry({ reminderMinutes: 30 });
  const page = await openApp(amy, { timezoneId: 'America/Vancouver' });
  await openNextWeek(page);

  await getItems(page, 'entry-row').click();
  await getRadio(page, '11:00').click();
  await expect(getText(page, /Rings on .* 10:30 HKT/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getItems(page, 'entry-row')).toContainText('11:00 – 12:00 HKT');
});

test('an entry that spans three days is listed on each', async ({ openApp }) => {
  await insertEntry({ start: toInstant(TUESDAY, '18:00'), end: toInstant(THURSDAY, '09:00') });
  const page = await openApp(amy);

  await openNextWeek(page);

  await expect(getItems(page, 'entry-row')).toHaveCount(3);
});

test('a participant who cannot see the customer gets the entry without it, read-only', async ({
  openApp,
}) => {
  await insertEntry({ participantIds: [ben.id] });
  const page = await openApp(ben);
  await openNextWeek(page);

  await getItems(page, 'entry-row').click();

  await expect(getText(page, 'Only the owner or a manager')).toBeVisible();
  await expect(page.getByText(chan.name)).toHaveCount(0);
});

test("a follow-up's next action offers a prefilled entry, which warns of an overlap", async ({
  openApp,
}) => {
  await insertEntry({ start: toInstant(FRIDAY, '10:30') });
  const page = await openApp(amy);
  await page.goto('/customers/chan');

  await getButton(page, 'Add follow-up').click();
  await getField(page, 'Next action').fill(FRIDAY);
  await getButton(page, 'Save').click();
  await getButton(page, 'Add to schedule').click();
  await expect(getText(page, 'Overlaps with Proposal review')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getItems(page, 'entry-row')).toHaveText([
    /10:00 – 11:00.*Follow up.*陳大文/,
    /Proposal review/,
  ]);
});

test('Add to calendar downloads the entry as an .ics file', async ({ openApp }) => {
  await insertEntry();
  const page = await openApp(amy);
  await page.goto('/schedule/review');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Add to calendar').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readStream(await download.createReadStream())).toContain('SUMMARY:Proposal review');
});

test("deleting an entry puts a notice under the participant's bell", async ({ openApp }) => {
  await insertEntry({ participantIds: [ben.id] });
  const [ownerPage, participantPage] = await Promise.all([openApp(amy), openApp(ben)]);
  await ownerPage.goto('/schedule/review');

  await getButton(ownerPage, 'Delete').click();
  await getButton(getDialog(ownerPage), 'Delete').click();
  await getButton(participantPage, 'Notifications, 1 unread').click();
  await expect(getItems(participantPage, 'notice')).toContainText('Removed from your schedule');
  await getButton(participantPage, 'Mark all as read').click();

  await expect
    .poll(() => listLiveRecords('notices'))
    .toMatchObject([{ readAt: expect.any(Number) }]);
});

test('a due reminder is pushed through the gateway, and its notice opens the entry', async ({
  openApp,
}) => {
  await insertEntry({ start: Date.now() + 10 * MINUTE_MS, reminderMinutes: 15 });
  const page = await openApp(amy, { permissions: ['notifications'] });
  await expect
    .poll(() => readRecord('staff', amy.id))
    .toMatchObject({ pushTokens: [expect.any(String)] });

  await server.runScheduledJobs();

  await expect(getText(page, /Reminder: Proposal review/)).toBeVisible();
  await getButton(page, 'Notifications, 1 unread').click();
  await getItems(page, 'notice').click();
  await expect(getField(page, 'Title')).toHaveValue('Proposal review');
});

test('without the permission, Me says so and the reminder still heads the Schedule tab', async ({
  openApp,
}) => {
  await insertEntry({ start: Date.now() + 10 * MINUTE_MS, reminderMinutes: 15 });
  const page = await openApp(amy, { permissions: [] });

  await openTab(page, 'Me');
  await expect(getText(page, 'Notifications off')).toBeVisible();
  await openTab(page, 'Schedule');

  await expect(getItems(page, 'reminder')).toContainText('Proposal review');
});
