import { parseArgs } from 'node:util';

import { updateAppConfig } from '../src/modules/app-version';
import { connectToProject } from './connectToProject';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run set-version -- [--min VERSION] [--latest VERSION] [--ios-url URL] [--android-url URL]';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      min: { type: 'string' },
      latest: { type: 'string' },
      'ios-url': { type: 'string' },
      'android-url': { type: 'string' },
    },
  });
  const changedEntries = Object.entries({
    minVersion: values.min,
    latestVersion: values.latest,
    iosStoreUrl: values['ios-url'],
    androidStoreUrl: values['android-url'],
  }).filter(([, value]) => value !== undefined);
  if (changedEntries.length === 0) throw new Error(USAGE);

  const { database } = connectToProject();
  const config = await updateAppConfig(database, Object.fromEntries(changedEntries));
  console.log(JSON.stringify(config, null, 2));
});
