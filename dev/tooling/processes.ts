import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Keeps Expo and the Google SDKs from contacting the internet. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

interface ProcessOptions {
  cwd?: string;
  env?: Record<string, string>;
}

const buildEnvironment = ({ env }: ProcessOptions) => ({
  ...process.env,
  ...OFFLINE_ENVIRONMENT,
  ...env,
});

/** Runs a command to its end, and rejects unless it exits with status 0. */
export async function runProcess(
  command: string,
  args: readonly string[],
  options: ProcessOptions & { stdout?: NodeJS.WriteStream } = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: options.cwd,
    env: buildEnvironment(options),
    stdio: ['inherit', options.stdout ?? 'inherit', 'inherit'],
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${[command, ...args].join(' ')} ended with ${child.exitCode ?? child.signalCode}`,
    );
  }
}

export interface Service {
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

const runningServices = new Set<Service>();

async function stopAllServices(): Promise<void> {
  await Promise.all([...runningServices].map((service) => service.stop()));
}

/** Starts a long-running command, and resolves when it prints a line that matches `readyPattern`. */
export function startService(
  command: string,
  args: readonly string[],
  options: ProcessOptions & { readyPattern: RegExp; onLine: (line: string) => void },
): Promise<Service> {
  // Detached, so that Ctrl-C reaches it once: a second SIGINT makes the emulators skip their export.
  const child = spawn(command, args, {
    cwd: options.cwd,
    env: buildEnvironment(options),
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit').finally(() => runningServices.delete(service));
  const service: Service = {
    exited,
    async stop() {
      if (!child.killed) child.kill('SIGINT');
      await exited;
    },
  };
  runningServices.add(service);

  return new Promise((resolve, reject) => {
    let startupLines: string[] | undefined = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (!startupLines) return options.onLine(line);
        startupLines.push(line);
        if (!options.readyPattern.test(line)) return;
        startupLines = undefined;
        resolve(service);
      });
    }
    exited.then(
      () => reject(new Error(`${command} did not start:\n${startupLines?.join('\n')}`)),
      reject,
    );
  });
}

/** Runs `main`, and stops every service when it ends, fails or is interrupted. */
export function runWithServices(main: () => Promise<void>): void {
  let isInterrupted = false;
  const exitAfterStopping = (exitCode: number) =>
    void stopAllServices().finally(() => process.exit(exitCode));

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isInterrupted = true;
      exitAfterStopping(130);
    });
  }
  main().then(
    () => exitAfterStopping(0),
    (error: unknown) => {
      if (isInterrupted) return;
      console.error(error instanceof Error ? error.message : error);
      exitAfterStopping(1);
    },
  );
}
