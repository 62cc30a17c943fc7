import { createProjectContext } from './common/projectContext';
import { createBackend } from './createBackend';

export = createBackend(createProjectContext());
