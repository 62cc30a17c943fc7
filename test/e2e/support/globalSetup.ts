import { exportWebApp, serveWebApp } from '../../../dev/tooling/expo';
import { resolveProjectPath } from '../../../dev/tooling/paths';
import { TEST_PORTS } from '../../support/testPorts';

/** Serves a production export of the dev entry. SAMPAN_SKIP_EXPORT=1 reuses the last export. */
export default async function serveTestApp() {
  const outputDirectory = resolveProjectPath('dev/dist/test');
  if (!process.env.SAMPAN_SKIP_EXPORT) {
    // Minifying would more than double the time of a first export.
    await exportWebApp(resolveProjectPath('dev'), outputDirectory, ['--no-minify']);
  }
  const server = await serveWebApp(outputDirectory, TEST_PORTS.app);
  return () => void server.close();
}
