import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';

import { buildCustomer } from '../../dev/sample/recordBuilders';
import { getAccount } from '../../dev/testAccounts';
import {
  closeApp,
  fillField,
  launchApp,
  pressButton,
  resetDevice,
  signIn,
  user,
} from './support/launchApp';
import { notificationCenter } from './support/notificationsMock';
import { secureItems } from './support/secureStoreMock';
import { seedServer } from './support/seedServer';

jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const [amy, ben] = ['amy', 'ben'].map(getAccount);
const NEW_PASSWORD = 'victoria-peak-2';
const BIOMETRIC_BUTTON = 'Sign in with biometrics';

const findSwitch = () => screen.findByRole('switch', { name: 'Enable biometric sign-in' });
const openMeTab = async () => user.press(await screen.findByRole('tab', { name: 'Me' }));

async function pressSwitch() {
  await openMeTab();
  await waitFor(async () => expect(await findSwitch()).toBeEnabled());
  await user.press(await findSwitch());
}

async function launchWithBiometrics(account) {
  const services = await launchApp();
  await signIn(account);
  await pressSwitch();
  await waitFor(async () => expect(await findSwitch()).toBeChecked());
  return services;
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressButton('Sign in');
}

beforeEach(() => {
  isEnrolledAsync.mockResolvedValue(true);
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
});
afterEach(resetDevice);

describe('sign-in', () => {
  beforeAll(() =>
    seedServer({ customers: [buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id })] }),
  );

  test('acceptance 11: after a password change the next launch requires password sign-in', async () => {
    const { firebase } = await launchWithBiometrics(ben);

    await pressButton('Change password');
    await fillField('Current password', ben.password);
    await fillField('New password', NEW_PASSWORD);
    await fillField('Confirm new password', NEW_PASSWORD);
    await pressButton('Change password');
    await screen.findByText('Password changed');
    await firebase.auth.currentUser.getIdToken(true);
    // The SDK stores the user after a reload even when the refreshed token is the same.
    await firebase.auth.currentUser.reload();
    expect(secureItems.size).toBe(0);
    await launchApp();

    await screen.findByText(/Your password was changed/);
    expect(screen.queryByRole('button', { name: BIOMETRIC_BUTTON })).toBeNull();
    await submitPassword(NEW_PASSWORD);
    await openMeTab();
    expect(await findSwitch()).not.toBeChecked();
  });

  test('a launch hides customers until the biometric prompt succeeds', async () => {
    await launchWithBiometrics(amy);

    await launchApp();

    expect(await screen.findByText('陳大文', { includeHiddenElements: true })).not.toBeVisible();
    await pressButton(BIOMETRIC_BUTTON);
    expect(await screen.findByText('陳大文')).toBeVisible();
    expect(authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ disableDeviceFallback: true }),
    );
  });

  test('three failures remove the credential until a password sign-in', async () => {
    await launchWithBiometrics(amy);
    await launchApp();
    authenticateAsync.mockResolvedValue({ success: false, error: 'authentication_failed' });

    for (let attempt = 0; attempt < 3; attempt += 1) await pressButton(BIOMETRIC_BUTTON);

    await waitFor(() => expect(secureItems.size).toBe(0));
    await submitPassword(amy.password);
    await screen.findByText('陳大文');
    expect(secureItems.size).toBeGreaterThan(0);
  });

  test('a restored sign-in asks for the password before enabling biometrics', async () => {
    await launchApp();
    await signIn(amy);
    await launchApp();

    await pressSwitch();

    expect(authenticateAsync).not.toHaveBeenCalled();
    await submitPassword(amy.password);
    await waitFor(async () => expect(await findSwitch()).toBeChecked());
  });

  test('without enrolled biometrics the switch is disabled, with a note', async () => {
    isEnrolledAsync.mockResolvedValue(false);
    await launchApp();
    await signIn(amy);

    await openMeTab();

    expect(await screen.findByText(/No fingerprint or face is set up/)).toBeOnTheScreen();
    expect(await findSwitch()).toBeDisabled();
  });

  test('the refresh token is stored only in the secure store, and the password nowhere', async () => {
    const { firebase } = await launchWithBiometrics(amy);

    const { refreshToken } = firebase.auth.currentUser;
    const secureText = [...secureItems.values()].join('');
    const plainText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(secureText).toContain(refreshToken);
    expect(plainText).not.toContain(refreshToken);
    expect(secureText + plainText).not.toContain(amy.password);
  });

  test('a launch without a credential cancels the local reminders', async () => {
    await launchApp();
    await signIn(amy);
    await closeApp();
    secureItems.clear();
    notificationCenter.scheduledRequests.set('reminder', { identifier: 'reminder' });

    await launchApp();

    await screen.findByText(/Please sign in again/);
    expect(notificationCenter.scheduledRequests.size).toBe(0);
  });

  test('a reinstall wipes the credential that the keychain kept', async () => {
    await launchApp();
    await signIn(amy);
    await closeApp();
    await AsyncStorage.clear();

    await launchApp();

    await waitFor(() => expect(secureItems.size).toBe(0));
  });
});

test('the blocking update dialog opens this platform’s store', async () => {
  const storeUrls = { ios: 'https://store.example/ios', android: 'https://store.example/android' };
  await seedServer({
    appConfig: [
      {
        id: 'current',
        minVersion: '99.0.0',
        latestVersion: '99.0.0',
        iosStoreUrl: storeUrls.ios,
        androidStoreUrl: storeUrls.android,
      },
    ],
  });
  await launchApp();

  await pressButton('Update');

  expect(Linking.openURL).toHaveBeenLastCalledWith(storeUrls[Platform.OS]);
});
