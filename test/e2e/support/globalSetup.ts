import { exportWebApp, serveWebApp } from '../../../dev/tooling/expo';
import { resolveProjectPath } from '../../../dev/tooling/paths';
import { TEST_PORTS } from '../../support/testPorts';

/** Serves an optimized export of the dev entry. SAMPAN_SKIP_EXPORT=1 reuses the last export. */
export default async function serveTestApp() {
  const outputDirectory = resolveProjectPath('dev/dist/test');
  if (!process.env.SAMPAN_SKIP_EXPORT)
    await exportWebApp(resolveProjectPath('dev'), outputDirectory);
  const server = await serveWebApp(outputDirectory, TEST_PORTS.app);
  return () => void server.close();
}
