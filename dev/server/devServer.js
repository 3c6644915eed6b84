import { startLiveRoutes } from '../seed/liveRoutes.js';
import { seedProject } from '../seed/seedProject.js';
import { startBackend } from './backend.js';
import { buildPreviewBundle, startMetro } from './metro.js';

/** Starts the backend with the project seeded in `language`, and the preview. */
export async function startDevServer(ports, addCleanup, language) {
  console.log('Starting the emulators…');
  const backend = await startBackend(ports);
  addCleanup(backend.stop);

  console.log('Seeding Lakeview Residences and bundling the preview…');
  const metro = await startMetro(ports);
  addCleanup(metro.stop);
  const [{ routes }] = await Promise.all([seedProject(ports, language), buildPreviewBundle(ports)]);
  addCleanup(startLiveRoutes(routes).stop);
}
