import { createProjectContext } from '../src/common/projectContext';

/** Fails early without a project, where the Admin SDK would search the network for one. */
export function connectToProject() {
  const { GOOGLE_APPLICATION_CREDENTIALS, GOOGLE_CLOUD_PROJECT, GCLOUD_PROJECT } = process.env;
  if (!GOOGLE_APPLICATION_CREDENTIALS && !GOOGLE_CLOUD_PROJECT && !GCLOUD_PROJECT) {
    throw new Error(
      'No Firebase project is configured. Set GOOGLE_APPLICATION_CREDENTIALS to the path of a service account key; see docs/deployment.md.',
    );
  }
  return createProjectContext();
}
