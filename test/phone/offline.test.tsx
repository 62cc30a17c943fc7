import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import { getAccount } from '../../dev/testAccounts';
import deviceValues from '../stored-formats/v1/device.json';
import {
  closeApp,
  fillField,
  launchApp,
  pressButton,
  resetDevice,
  signIn,
} from './support/launchApp';
import { seedServer } from './support/seedServer';

const manager = getAccount('manager');
let fetchSpy;

beforeAll(() =>
  seedServer({ customers: [buildCustomer({ id: 'lai', name: '陳麗華', ownerId: manager.id })] }),
);

beforeEach(async () => {
  await launchApp();
  await signIn(manager);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('user/manager/replica/manifest')).toMatch(/"lastSyncAt":\d/),
  );
  await closeApp();
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(async () => {
  fetchSpy?.mockRestore();
  await resetDevice();
});

test('a customer added offline is listed with the replica after an offline relaunch', async () => {
  await launchApp();
  await pressButton('Add customer');
  await fillField('Name', '黃美玲');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add follow-up' });

  await launchApp();

  expect(await screen.findByText(/^1 edit waiting/)).toBeVisible();
  expect(screen.getAllByTestId('customer-row')).toHaveLength(2);
});

test('the saved account, language and queue of device format 1 open', async () => {
  // These two would cover the app with the lock and the update dialog.
  const { 'device/lock': _lock, 'device/appVersion': _appVersion, ...values } = deviceValues;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  await launchApp();

  expect(await screen.findByText(/^20 項修改等候傳送/)).toBeVisible();
});
