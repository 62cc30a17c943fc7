import { expect, onTestFinished, test, vi } from 'vitest';

import { importIntoProject } from './importIntoProject';

vi.mock('../src/common/projectContext', () => ({ createProjectContext: vi.fn() }));

test('an import without a configured project names the missing setting', async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  for (const name of ['GOOGLE_APPLICATION_CREDENTIALS', 'GOOGLE_CLOUD_PROJECT', 'GCLOUD_PROJECT']) {
    vi.stubEnv(name, undefined);
  }

  await expect(importIntoProject(Buffer.from('Name\nChan'), {})).rejects.toThrow(
    'Set GOOGLE_APPLICATION_CREDENTIALS',
  );
});
