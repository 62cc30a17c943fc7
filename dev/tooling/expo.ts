import { once } from 'node:events';
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { LOOPBACK_HOST } from '../addresses';
import { resolveProjectPath } from './paths';
import { runProcess } from './processes';

export const EXPO_COMMAND = resolveProjectPath('node_modules/.bin/expo');
const IMMUTABLE_HEADER = { key: 'Cache-Control', value: 'max-age=31536000, immutable' };

/** Exports an optimized web build of the Expo project in `projectDirectory`. Logs go to stderr. */
export function exportWebApp(
  projectDirectory: string,
  outputDirectory: string,
  extraArgs: readonly string[] = [],
): Promise<void> {
  return runProcess(
    EXPO_COMMAND,
    ['export', '--platform', 'web', '--output-dir', outputDirectory, ...extraArgs],
    {
      cwd: projectDirectory,
      stdout: process.stderr,
    },
  );
}

/** Serves an export as docs/deployment.md tells a firm to. */
export async function serveWebApp(directory: string, port: number) {
  const options = {
    public: directory,
    rewrites: [{ source: '**', destination: '/index.html' }],
    headers: [{ source: '{_expo,assets}/**', headers: [IMMUTABLE_HEADER] }],
  };
  const server = createServer((request, response) => void serveFiles(request, response, options));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
