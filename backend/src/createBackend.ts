import type { Auth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';

import { requireToken } from './common/authorization';
import {
  FUNCTION_OPTIONS,
  toCallableFunction,
  toScheduledFunction,
  toTriggerFunction,
} from './common/cloudFunctions';
import type { BackendModule } from './common/module';
import { createAppVersionModule } from './modules/app-version';
import { createDuplicatesModule } from './modules/duplicates';
import { submitEdit } from './modules/edits/submitEdit';
import { createExportModule } from './modules/export';
import { createImportModule } from './modules/import';
import type { NoticesContext } from './modules/notices';
import { createLibraryModule } from './modules/library';
import type { FileStore } from './modules/library/fileStore';
import { createStaffModule } from './modules/staff';
import { createRecordModules } from './recordModules';

interface BackendDependencies extends NoticesContext {
  auth: Auth;
  fileStore: FileStore;
}

export function createModules(dependencies: BackendDependencies): BackendModule[] {
  return [
    ...createRecordModules(dependencies),
    createStaffModule(dependencies),
    createAppVersionModule(dependencies),
    createLibraryModule(dependencies),
    createImportModule(dependencies),
    createExportModule(dependencies),
    createDuplicatesModule(dependencies),
  ];
}

/** Returns every Cloud Function by its deployed name. */
export function createBackend(dependencies: BackendDependencies): Record<string, unknown> {
  const modules = createModules(dependencies);
  const editEffects = modules.flatMap((module) => module.editEffects ?? []);

  const functions: Record<string, unknown> = {
    submitEdit: onCall<unknown>(FUNCTION_OPTIONS, ({ auth, data }) =>
      submitEdit(dependencies, editEffects, requireToken(auth?.token), data),
    ),
  };
  for (const { callables = [], triggers = [], jobs = [], httpFunctions } of modules) {
    for (const handler of callables) {
      functions[handler.contract.name] = toCallableFunction(dependencies.database, handler);
    }
    for (const trigger of triggers) functions[trigger.name] = toTriggerFunction(trigger);
    for (const job of jobs) functions[job.name] = toScheduledFunction(job);
    Object.assign(functions, httpFunctions);
  }
  return functions;
}
