import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createDiskFileStore } from '../../dev/backend/diskFileStore';

/** A disk store whose directory does not exist yet, and is removed after the test. */
export function createTemporaryFileStore() {
  const parentDirectory = mkdtempSync(path.join(tmpdir(), 'sampan-files-'));
  onTestFinished(() => rmSync(parentDirectory, { recursive: true }));
  return createDiskFileStore(path.join(parentDirectory, 'files'));
}
