import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { readEnvironment } from './src/config/environment';
import { createNotConfiguredApp } from './src/screens/startup/NotConfiguredApp';
import { createAppServices } from './src/services/appServices';

const environment = readEnvironment();

registerRootComponent(
  'firebase' in environment
    ? createApp(createAppServices(environment.firebase))
    : createNotConfiguredApp(environment.missingVariables),
);
