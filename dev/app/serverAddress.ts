import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getPorts } from '../addresses';

/** The emulators run on the machine that served the app. */
export function getServerAddress() {
  const authority = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${authority}`);
  return { host: hostname, ports: getPorts(Number(port)) };
}
