export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
}

type Environment = { firebase: FirebaseSettings } | { missingVariables: string[] };

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function readEnvironment(): Environment {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (apiKey && projectId) return { firebase: { apiKey, projectId } };

  return {
    missingVariables: [
      ...(apiKey ? [] : ['EXPO_PUBLIC_FIREBASE_API_KEY']),
      ...(projectId ? [] : ['EXPO_PUBLIC_FIREBASE_PROJECT_ID']),
    ],
  };
}
