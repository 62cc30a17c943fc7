import { appendFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/addresses';
import { getWorkDirectory, startEmulators } from '../../dev/tooling/emulators';
import { runProcess, runWithServices } from '../../dev/tooling/processes';
import { TEST_PORTS } from './testPorts';

/**
 * Runs the command in the arguments while the test emulators are up. Without a command they stay
 * up, for later runs that set SAMPAN_EMULATORS_RUNNING=1.
 */
runWithServices(async () => {
  const [command, ...args] = process.argv.slice(2);
  const runCommand = () => runProcess(command, args, { env: { SAMPAN_EMULATORS_RUNNING: '1' } });
  if (command && process.env.SAMPAN_EMULATORS_RUNNING) return runCommand();

  const logFile = path.join(getWorkDirectory(TEST_PORTS), 'output.log');
  rmSync(logFile, { force: true });
  const emulators = await startEmulators({
    host: LOOPBACK_HOST,
    ports: TEST_PORTS,
    watchesSource: !command,
    // In a run this short, Java's optimizing compiler uses more processor time than it saves.
    env: { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC' },
    onLine: (line) => appendFileSync(logFile, `${line}\n`),
  });
  console.error(`The test emulators are ready. Their output goes to ${logFile}`);
  await (command ? runCommand() : emulators.exited);
});
