import { deleteApp, getApps } from 'firebase-admin/app';

/** `deleteApp` alone leaves Firestore's gRPC channel and its timers open. */
export async function closeAdminApps() {
  for (const app of getApps()) {
    // This module is slow to load, and a file without an app does not need it.
    const { getFirestore } = jest.requireActual('firebase-admin/firestore');
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
}
