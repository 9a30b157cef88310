import type { FirebaseOptions } from 'firebase/app';

export interface AppConfiguration {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Copy .env.example to .env and fill it in; see docs/deploying.md.`);
  return value;
}

/** Expo inlines only variables that are written out as `process.env.EXPO_PUBLIC_…`. */
export function readConfiguration(): AppConfiguration {
  return {
    firebaseOptions: {
      apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsUrl: requireVariable('EXPO_PUBLIC_FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL),
  };
}
