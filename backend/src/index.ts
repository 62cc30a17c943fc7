import { getStorage } from 'firebase-admin/storage';

import { createProjectContext } from './common/projectContext';
import { createBackend } from './createBackend';
import { createBucketFileStore } from './modules/library/bucketFileStore';

export = createBackend({
  ...createProjectContext(),
  fileStore: createBucketFileStore(() => getStorage().bucket()),
});
