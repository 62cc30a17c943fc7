import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import { getAccount } from '../../dev/testAccounts';
import { fillField, launchApp, pressButton, resetDevice, signIn } from './support/launchApp';
import { seedServer } from './support/seedServer';

const amy = getAccount('amy');

beforeAll(() =>
  seedServer({ customers: [buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id })] }),
);
beforeEach(async () => {
  await launchApp();
  await signIn(amy);
});
afterEach(resetDevice);

test('signing in shows the customers on the server', async () => {
  expect(await screen.findByText('陳大文')).toBeVisible();
});

test('a relaunch restores the sign-in from the secure store', async () => {
  const { firebase } = await launchApp();

  expect(await screen.findByText('陳大文')).toBeVisible();
  await firebase.auth.authStateReady();
  expect(firebase.auth.currentUser?.uid).toBe(amy.id);
});

test('text inputs stay uncontrolled and unlimited, which Chinese composition needs', async () => {
  await pressButton('Add customer');

  await fillField('Name', `${'陳'.repeat(98)}huang`);

  const { value, maxLength, defaultValue } = screen.getByLabelText('Name').props;
  expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: '' });
});

test('the native picker sets the source of a new customer', async () => {
  await pressButton('Add customer');
  await fillField('Name', '黃美玲');

  if (Platform.OS === 'ios') await pressButton('Source: Other');
  fireEvent(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', 'referral');
  if (Platform.OS === 'ios') await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Add follow-up' })).toBeOnTheScreen();
  expect(screen.getByText('Referral')).toBeOnTheScreen();
});
