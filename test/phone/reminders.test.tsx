import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DAY_MS } from '@sampan/domain/time/durations';
import { toCalendarDate, toInstant } from '@sampan/domain/time/hongKongTime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Modal, Platform } from 'react-native';

import { buildCustomer, buildScheduleEntry } from '../../dev/sample/recordBuilders';
import { getAccount } from '../../dev/testAccounts';
import { fillField, launchApp, pressButton, resetDevice, signIn, user } from './support/launchApp';
import { getDevicePushTokenAsync, notificationCenter } from './support/notificationsMock';
import { seedServer } from './support/seedServer';

const [amy, ben, carmen] = ['amy', 'ben', 'carmen'].map(getAccount);
const DATE = toCalendarDate(Date.now() + 2 * DAY_MS);

const buildEntryOf = ({ id }) =>
  buildScheduleEntry({
    id,
    ownerId: id,
    title: 'Review',
    start: toInstant(DATE, '15:00'),
    reminderMinutes: 30,
  });
const listFireTimes = () =>
  [...notificationCenter.scheduledRequests.values()].map(({ trigger }) => trigger.date);
const expectFireTimes = (...times) =>
  waitFor(() => expect(listFireTimes()).toEqual(times.map((time) => toInstant(DATE, time))));
const buildTap = (data) => ({ notification: { request: { content: { data } } } });
const openTab = async (name) => user.press(await screen.findByRole('tab', { name }));

async function launchAs(account) {
  await launchApp();
  await signIn(account);
}

/** Picks `instant` in the platform's picker, and returns the options that the picker was given. */
async function pickInstant(fieldName, instant) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await pressButton(fieldName);
  if (Platform.OS === 'android') {
    const [options] = openDialog.mock.lastCall;
    act(() => options.onValueChange({}, new Date(instant)));
    return options;
  }
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  const options = picker.props;
  fireEvent(picker, 'valueChange', {}, new Date(instant));
  await pressButton('Done');
  return options;
}

beforeAll(() =>
  seedServer({
    scheduleEntries: [amy, ben].map(buildEntryOf),
    customers: [
      buildCustomer({ id: 'chan', name: '陳大文', phone: '+85291234567', ownerId: carmen.id }),
    ],
  }),
);
beforeEach(() => {
  notificationCenter.permission = { granted: true, canAskAgain: true };
  notificationCenter.scheduledRequests.clear();
});
afterEach(resetDevice);

test('an entry opened from its reminder and moved in the native picker rings at the new time only', async () => {
  notificationCenter.launchResponse = buildTap({ screen: 'entry', entryId: ben.id });
  await launchApp();
  await fillField('E-mail', ben.email);
  await fillField('Password', ben.password);
  await pressButton('Sign in');
  await expectFireTimes('14:30');

  const pickerOptions = await pickInstant('Start time: 15:00', toInstant(DATE, '11:00'));
  await pressButton('Save');

  expect(pickerOptions).toMatchObject({ mode: 'time', timeZoneName: 'Asia/Hong_Kong' });
  await expectFireTimes('10:30');
});

test('once a gateway has taken the token, the phone rings nothing itself', async () => {
  await launchAs(amy);
  await expectFireTimes('14:30');

  getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'device-token' });
  await launchApp();
  await openTab('Me');

  await expectFireTimes();
});

test('signing out cancels the reminders', async () => {
  await launchAs(amy);
  await expectFireTimes('14:30');

  await openTab('Me');
  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(listFireTimes()).toEqual([]);
});

test("a tap on a gateway's push opens the bell", async () => {
  await launchAs(amy);

  act(() => notificationCenter.responseListeners.forEach((listener) => listener(buildTap(null))));

  expect(await screen.findByText('No notifications')).toBeOnTheScreen();
});

test('when notifications are denied, Me links to the system settings', async () => {
  notificationCenter.permission = { granted: false, canAskAgain: false };
  await launchAs(amy);

  await openTab('Me');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the notification settings link to the exact-alarm permission on Android only', async () => {
  await launchAs(amy);
  await openTab('Me');
  await pressButton('Notification settings');
  await screen.findAllByRole('switch');

  const button = screen.queryByRole('button', { name: 'Alarm settings' });
  if (button) await user.press(button);

  expect(startActivityAsync.mock.calls.map(([action]) => action)).toEqual(
    Platform.OS === 'android' ? ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'] : [],
  );
});

test('the quick log is waiting after the app was killed during a call', async () => {
  await launchAs(carmen);
  await pressButton('Call 陳大文');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+85291234567'));

  await launchApp();

  expect(await screen.findByRole('button', { name: 'Spoke' })).toBeOnTheScreen();
});

test('discarding a typed note closes the dialog and the quick log under it', async () => {
  await launchAs(carmen);
  await pressButton('Call 陳大文');
  await fillField('Note', '想要九折');

  await pressButton('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await pressButton('Discard');

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
