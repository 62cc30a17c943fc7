import { createProjectContext } from '@sampan/backend/src/common/projectContext';
import { createBackend } from '@sampan/backend/src/createBackend';

export = createBackend(createProjectContext());
