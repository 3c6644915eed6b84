// The backend's address. Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time,
// and app.config.js refuses a release build in which one is missing.

function readEmulatorConfig() {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (!host) return null;
  return {
    host,
    authPort: Number(process.env.EXPO_PUBLIC_EMULATOR_AUTH_PORT),
    firestorePort: Number(process.env.EXPO_PUBLIC_EMULATOR_FIRESTORE_PORT),
    functionsPort: Number(process.env.EXPO_PUBLIC_EMULATOR_FUNCTIONS_PORT),
  };
}

export const backendConfig = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  emulators: readEmulatorConfig(),
};
