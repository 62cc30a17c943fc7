import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ID } from '../../dev/addresses';
import { ACCOUNTS } from '../../dev/testAccounts';
import { resolveProjectPath } from '../../dev/tooling/paths';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'build-test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-build-test',
};

/** String literals of dev/, which survive minification. */
const DEVELOPMENT_MARKERS = [
  PROJECT_ID,
  'sampanBiometrics',
  'devPushMessages',
  'SAMPAN_FILE_DIRECTORY',
  ...ACCOUNTS.flatMap(({ email, password }) => [email, password]),
];

function readScripts(relativeDirectory) {
  const directory = resolveProjectPath(relativeDirectory);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

const findMarkers = (code, markers) => markers.filter((marker) => code.includes(marker));

beforeAll(async () => {
  for (const directory of ['mobile/dist', 'backend/dist']) {
    rmSync(resolveProjectPath(directory), { recursive: true, force: true });
  }
  // The build clears Metro's cache in TMPDIR, which a dev server or the browser tests may be using.
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'sampan-build-'));
  // Vitest sets NODE_ENV to "test", which would change what Babel emits.
  const env = { ...process.env, ...BUILD_SETTINGS, NODE_ENV: undefined, TMPDIR: cacheDirectory };
  await promisify(execFile)('npm', ['run', 'build'], { env });
  rmSync(cacheDirectory, { recursive: true });
});

describe.each(['ios', 'android', 'web'])('the %s bundle', (platform) => {
  const readBundle = () => readScripts(`mobile/dist/_expo/static/js/${platform}`);

  test('has the Firebase settings of the environment', () => {
    const settings = Object.values(BUILD_SETTINGS);

    expect(findMarkers(readBundle(), settings)).toEqual(settings);
  });

  test('has nothing of dev/', () => {
    expect(findMarkers(readBundle(), DEVELOPMENT_MARKERS)).toEqual([]);
  });
});

test('the web page loads the web bundle', () => {
  const page = readFileSync(resolveProjectPath('mobile/dist/index.html'), 'utf8');

  expect(page).toContain('src="/_expo/static/js/web/');
});

describe('the backend bundle', () => {
  test('has nothing of dev/', () => {
    expect(findMarkers(readScripts('backend/dist'), DEVELOPMENT_MARKERS)).toEqual([]);
  });

  test('is built from backend/, domain/ and libraries alone', () => {
    const { sources } = JSON.parse(readFileSync(resolveProjectPath('backend/dist/index.js.map')));

    const workspaces = sources
      .filter((source) => !source.includes('node_modules'))
      .map((source) => path.posix.join('backend/dist', source).split('/')[0]);

    expect(new Set(workspaces)).toEqual(new Set(['backend', 'domain']));
  });
});
