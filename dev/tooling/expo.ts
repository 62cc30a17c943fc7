import { once } from 'node:events';
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { LOOPBACK_HOST } from '../addresses';
import { resolveProjectPath } from './paths';
import { runProcess } from './processes';

export const EXPO_COMMAND = resolveProjectPath('node_modules/.bin/expo');

/** Exports an optimized web build of the Expo project in `projectDirectory`. Logs go to stderr. */
export function exportWebApp(projectDirectory: string, outputDirectory: string): Promise<void> {
  return runProcess(
    EXPO_COMMAND,
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: projectDirectory,
      stdout: process.stderr,
    },
  );
}

export async function serveWebApp(directory: string, port: number) {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void serveFiles(request, response, options));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
