import { createApp } from '@sampan/mobile/App';
import { createAppServices } from '@sampan/mobile/src/services/appServices';
import { registerRootComponent } from 'expo';

import { findBiometricStandIn } from './biometricStandIn';
import { connectEmulators, EMULATOR_SETTINGS } from './connectEmulators';
import { createPushStandIn } from './pushStandIn';
import { getServerAddress } from './serverAddress';

const { host, ports } = getServerAddress();
const services = createAppServices(EMULATOR_SETTINGS);
connectEmulators(services.firebase, host, ports);

const biometrics = findBiometricStandIn() ?? services.biometrics;
const getPushToken = createPushStandIn(services, host, ports);

registerRootComponent(createApp({ ...services, biometrics, getPushToken }));
