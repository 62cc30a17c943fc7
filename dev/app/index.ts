import { createApp } from '@sampan/mobile/App';
import { createAppServices } from '@sampan/mobile/src/services/appServices';
import { registerRootComponent } from 'expo';

import { findBiometricStub } from './biometricStub';
import { connectEmulators, EMULATOR_SETTINGS } from './connectEmulators';
import { createPushStub } from './pushStub';
import { getServerAddress } from './serverAddress';

const { host, ports } = getServerAddress();
const services = createAppServices(EMULATOR_SETTINGS);
connectEmulators(services.firebase, host, ports);

const biometrics = findBiometricStub() ?? services.biometrics;
const getPushToken = createPushStub(services, host, ports);

registerRootComponent(createApp({ ...services, biometrics, getPushToken }));
