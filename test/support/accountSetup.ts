import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { listPasswordLinks } from '../../dev/tooling/passwordLinks';
// Sets the environment variables that point a child process at the emulators.
import './server';
import { TEST_PORTS } from './testPorts';

/** Rejects with an error that has `code` and `stderr` when the command fails. */
export function runServerCommand(script, ...args) {
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...args]);
}

/** The address within Sampan that the newest mail to `email` links to. */
export async function findMailedLink(email) {
  const links = await listPasswordLinks(TEST_PORTS);
  return links.findLast((link) => link.email === email)?.path;
}
