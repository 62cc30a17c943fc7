import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const { resetServer, server } = require('./test/support/server');
  const records = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
  resetServer().then(() => server.insertRecords(records)).then(() => process.exit());
`;

/** Resets the emulators in a child process, since the Admin SDK does not load under the presets. */
export function seedServer(recordsByCollection = {}) {
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    input: JSON.stringify(recordsByCollection),
  });
}
