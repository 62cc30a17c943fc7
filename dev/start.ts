import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { ACCOUNTS } from './testAccounts';
import { DEV_APP_PORT, getPorts, LOOPBACK_HOST } from './addresses';
import { setSampleVideoOrigin } from './sample/sampleLibrary';
import { seedSampleFirm } from './sample/seedSampleFirm';
import { connectEmulatorAdmin } from './tooling/emulatorAdmin';
import { getFileDirectory, startEmulators } from './tooling/emulators';
import { EXPO_COMMAND } from './tooling/expo';
import { startJobTicker } from './tooling/jobTicker';
import { printPasswordLinks } from './tooling/passwordLinks';
import { resolveProjectPath } from './tooling/paths';
import { assertPortsFree } from './tooling/prerequisites';
import { runWithServices, startService } from './tooling/processes';

const SEED_MARKER_PATH = 'devState/seeded';
const ROUTINE_LOG_LINE =
  /Beginning execution of|Finished "|verification passed|^\W*$|[│┌├└]|Emulator Hub|reserved ports|Issues\? Report|To reset the password|functions\[|Cloud Functions triggers|Serving at port|Loaded functions definitions/;

function printEmulatorLine(line: string): void {
  if (!ROUTINE_LOG_LINE.test(line)) console.log(line);
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' && !entry.internal ? [entry.address] : []));
}

function printInstructions(isLan: boolean): void {
  console.log(`\nSampan is running at http://localhost:${DEV_APP_PORT}`);
  if (isLan) {
    for (const address of listLanAddresses()) {
      console.log(`On a phone, open exp://${address}:${DEV_APP_PORT} in Expo Go`);
    }
  }
  console.log('\nLogins:');
  for (const { role, email, password } of ACCOUNTS) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(22)} ${password}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

runWithServices(async () => {
  const { empty: isEmpty, lan: isLan } = parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  }).values;
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts(DEV_APP_PORT);
  // --empty neither reads nor overwrites the saved data.
  const dataDirectory = isEmpty ? undefined : resolveProjectPath('dev/.data');

  await assertPortsFree(host, [ports.app]);
  const emulators = await startEmulators({
    host,
    ports,
    dataDirectory,
    watchesSource: true,
    onLine: printEmulatorLine,
  });

  const admin = connectEmulatorAdmin(ports);
  // The marker is written last, so that an interrupted first run is seeded again.
  if (!(await admin.database.getDocument(SEED_MARKER_PATH))) {
    await admin.deleteAllAccounts();
    await admin.createAccounts(ACCOUNTS);
    if (!isEmpty) await seedSampleFirm(admin, getFileDirectory({ ports, dataDirectory }));
    await admin.firestore.doc(SEED_MARKER_PATH).set({});
  }
  const videoHost = (isLan && listLanAddresses()[0]) || LOOPBACK_HOST;
  await setSampleVideoOrigin(admin, `http://${videoHost}:${ports.app}`);

  const bundler = await startService(
    EXPO_COMMAND,
    ['start', '--port', String(ports.app), '--host', isLan ? 'lan' : 'localhost'],
    {
      cwd: resolveProjectPath('dev'),
      // Expo listens on "localhost", which must resolve to the address that the emulators use.
      env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
      readyPattern: /Waiting on/,
      onLine: console.log,
    },
  );
  printInstructions(isLan);
  void printPasswordLinks(ports);
  startJobTicker(admin);

  await Promise.race([emulators.exited, bundler.exited]);
  throw new Error('The emulators or the bundler stopped unexpectedly.');
});
