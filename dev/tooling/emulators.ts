import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  watchFile,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import backendPackage from '@sampan/backend/package.json';
import { getBundleOptions } from '@sampan/backend/scripts/bundleOptions';
import { context as createBundler } from 'esbuild';

import { PROJECT_ID, type Ports } from '../addresses';
import { resolveProjectPath } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { startService, type Service } from './processes';

export interface EmulatorOptions {
  host: string;
  ports: Ports;
  /** Keeps the data between runs. */
  dataDirectory?: string;
  /** Reloads the rules and functions when their source changes. */
  watchesSource?: boolean;
  /** For bulk writes, each of which would queue a trigger. */
  omitsFunctions?: boolean;
  env?: Record<string, string>;
  onLine: (line: string) => void;
}

/** Not a dot directory, in which the Functions emulator would ignore changes. */
export function getWorkDirectory(ports: Ports): string {
  return resolveProjectPath('dev/dist', `emulators-${ports.app}`);
}

export function getFileDirectory({
  ports,
  dataDirectory,
}: Pick<EmulatorOptions, 'ports' | 'dataDirectory'>): string {
  return path.join(dataDirectory ?? getWorkDirectory(ports), 'files');
}

const getExportDirectory = (dataDirectory: string) => path.join(dataDirectory, 'emulators');

function hasSavedData(dataDirectory: string): boolean {
  return existsSync(path.join(getExportDirectory(dataDirectory), 'firebase-export-metadata.json'));
}

/** Writes a Firebase project for these ports, with the rules and the bundled dev backend. */
async function prepareProject(
  directory: string,
  { host, ports, watchesSource }: EmulatorOptions,
): Promise<void> {
  mkdirSync(path.join(directory, 'functions'), { recursive: true });
  const writeJson = (file: string, value: object) =>
    writeFileSync(path.join(directory, file), JSON.stringify(value));

  writeJson('functions/package.json', {
    main: 'index.js',
    engines: { node: '22' },
    dependencies: backendPackage.dependencies,
  });
  writeJson('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
    },
  });

  const rulesFile = resolveProjectPath('backend/firestore.rules');
  const copyRules = () => copyFileSync(rulesFile, path.join(directory, 'firestore.rules'));
  copyRules();
  if (watchesSource) watchFile(rulesFile, { interval: 500 }, copyRules);

  const entryPoint = resolveProjectPath('dev/backend/index.ts');
  const bundler = await createBundler(
    getBundleOptions(entryPoint, path.join(directory, 'functions/index.js')),
  );
  await bundler.rebuild();
  await (watchesSource ? bundler.watch() : bundler.dispose());
}

export async function startEmulators(options: EmulatorOptions): Promise<Service> {
  const { host, ports, dataDirectory, onLine } = options;
  const { app: _appPort, ...emulatorPorts } = ports;
  assertEmulatorPrerequisites();
  await assertPortsFree(host, Object.values(emulatorPorts));

  console.error('Starting the Firebase emulators…');
  const directory = getWorkDirectory(ports);
  await prepareProject(directory, options);

  const names = options.omitsFunctions ? 'auth,firestore' : 'auth,firestore,functions';
  const args = ['emulators:start', '--only', names, '--project', PROJECT_ID];
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push('--export-on-exit', getExportDirectory(dataDirectory));
    if (hasSavedData(dataDirectory)) args.push('--import', getExportDirectory(dataDirectory));
  }
  return startService('firebase', args, {
    cwd: directory,
    env: {
      // The CLI finds its hub through one file per project id in TMPDIR, which suites must not share.
      TMPDIR: mkdtempSync(path.join(tmpdir(), 'sampan-')),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      SAMPAN_FILE_DIRECTORY: getFileDirectory(options),
      ...options.env,
    },
    readyPattern: /All emulators ready/,
    onLine,
  });
}
