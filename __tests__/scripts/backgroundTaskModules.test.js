// A headless start evaluates the modules that index.js imports statically.

import { build } from 'esbuild';

const INTERFACE_MODULE_PATTERN =
  /^(App\.js|src\/(screens|components|hooks|navigation|services\/cache)\/|firebase\/(firestore|functions)$|@tanstack|@react-navigation|expo-camera|react-native-(maps|pdf|reanimated))/;

async function listHeadlessModules() {
  const { metafile } = await build({
    entryPoints: ['index.js'],
    bundle: true,
    format: 'esm',
    loader: { '.js': 'jsx' },
    packages: 'external',
    metafile: true,
    write: false,
  });
  const modulePaths = new Set(['index.js']);
  for (const modulePath of modulePaths) {
    for (const { path, kind } of metafile.inputs[modulePath]?.imports ?? []) {
      if (kind === 'import-statement') modulePaths.add(path);
    }
  }
  return [...modulePaths];
}

test('a headless start loads tracking and the queue, and nothing of the interface', async () => {
  const modulePaths = await listHeadlessModules();

  expect(modulePaths).toContain('src/services/shift/tracker.service.js');
  expect(modulePaths.filter((path) => INTERFACE_MODULE_PATTERN.test(path))).toEqual([]);
});
