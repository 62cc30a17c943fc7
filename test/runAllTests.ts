import { runProcess, runWithServices } from '../dev/tooling/processes';
import { TEST_PORTS } from './support/testPorts';

function runScript(args, port = TEST_PORTS.app) {
  const env = { SAMPAN_TEST_PORT: String(port), SAMPAN_EMULATORS_RUNNING: '' };
  return runProcess('npm', ['run', '--silent', ...args], { env });
}

async function runOtherSuites() {
  await runScript(['test:unit']);
  await runScript(['emulators', '--', 'npm', 'run', 'test:integration'], TEST_PORTS.app + 10);
}

/** The browser tests mostly wait, so the other suites run beside them on a second set of emulators. */
runWithServices(async () => {
  const results = await Promise.allSettled([runScript(['test:e2e']), runOtherSuites()]);
  const failures = results.filter(({ status }) => status === 'rejected');
  if (failures.length > 0) throw new Error(failures.map(({ reason }) => reason.message).join('\n'));
});
