import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

const MIN_JAVA_VERSION = 17;
const CHROMIUM_COMMANDS = [
  // First, because it starts no browser interface for each test.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is not on the PATH. Run: npm install -g firebase-tools@14');
  }
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  const javaVersion = Number(/version "(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new Error(`The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on the PATH.`);
  }
}

export function findChromium(): string {
  for (const command of [process.env.CHROMIUM_PATH, ...CHROMIUM_COMMANDS]) {
    const executablePath = command && which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
}

/** Playwright's launch options for the installed Chromium, limited to requests on this machine. */
export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      // Emulating a GPU on a machine without one costs more than software rendering.
      '--disable-gpu',
    ],
  };
}

export async function assertPortsFree(host: string, ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    await new Promise<void>((resolve, reject) => {
      const server = createServer()
        .once('error', () =>
          reject(new Error(`Port ${port} is in use. Stop the program that holds it.`)),
        )
        .listen(port, host, () => server.close(() => resolve()));
    });
  }
}
