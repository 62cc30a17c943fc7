import { build } from 'esbuild';

import { exportWebApp, serveWebApp } from '../../../dev/tooling/expo';
import { resolveProjectPath } from '../../../dev/tooling/paths';
import { TEST_PORTS } from '../../support/testPorts';

const OUTPUT_DIRECTORY = resolveProjectPath('dev/dist/test');
const SCRIPT_DIRECTORY = `${OUTPUT_DIRECTORY}/_expo/static/js/web`;

/** esbuild minifies the export, because Metro's minifier takes longer than the rest of it. */
async function exportTestApp() {
  await exportWebApp(resolveProjectPath('dev'), OUTPUT_DIRECTORY, ['--no-minify']);
  await build({
    absWorkingDir: SCRIPT_DIRECTORY,
    entryPoints: ['*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
}

/** Serves a production export of the dev entry. SAMPAN_SKIP_EXPORT=1 reuses the last export. */
export default async function serveTestApp() {
  if (!process.env.SAMPAN_SKIP_EXPORT) await exportTestApp();
  const server = await serveWebApp(OUTPUT_DIRECTORY, TEST_PORTS.app);
  return () => void server.close();
}
