import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApp } from '@sampan/mobile/App';
import { createAppServices } from '@sampan/mobile/src/services/appServices';
import { cleanupAsync, render, screen, userEvent } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';

import { LOOPBACK_HOST } from '../../../dev/addresses';
import { connectEmulators, EMULATOR_SETTINGS } from '../../../dev/app/connectEmulators';
import { TEST_PORTS } from '../../support/testPorts';
import { secureItems } from './secureStoreMock';

export const user = userEvent.setup();

export async function closeApp() {
  await cleanupAsync();
  await Promise.all(getApps().map(deleteApp));
}

/** Starts the app on this device's storage, closing the running instance first. */
export async function launchApp() {
  await closeApp();
  const services = createAppServices(EMULATOR_SETTINGS);
  connectEmulators(services.firebase, LOOPBACK_HOST, TEST_PORTS);
  const App = createApp(services);
  render(<App />);
  return services;
}

export async function resetDevice() {
  await closeApp();
  await AsyncStorage.clear();
  secureItems.clear();
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: 'Customers' });
}
