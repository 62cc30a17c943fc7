import { createProjectContext } from '../src/common/projectContext';

/** Fails early without a project, where the Admin SDK would search the network for one. */
export function connectToProject() {
  const hasProject =
    process.env.GOOGLE_APPLICATION_CREDENTIALS ||
    process.env.GOOGLE_CLOUD_PROJECT ||
    process.env.GCLOUD_PROJECT;
  if (!hasProject) {
    throw new Error(
      'No Firebase project is configured. Set GOOGLE_APPLICATION_CREDENTIALS to the path of a service account key; see docs/deployment.md.',
    );
  }
  return createProjectContext();
}
