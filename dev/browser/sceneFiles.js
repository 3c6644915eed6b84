import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { SetupError } from '../server/prerequisites.js';

const SCENE_DIRECTORY = 'dev/browser/scenes';

/**
 * Returns `{ name, scenes }` for each scene file. `pattern` is "FILE" or "FILE/SCENE", and both
 * parts are case-insensitive regular expressions.
 */
export async function loadSceneFiles(pattern) {
  const [filePattern, scenePattern = /./] = pattern.split('/').map((part) => new RegExp(part, 'i'));
  const sceneFiles = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.js' || !filePattern.test(name)) continue;
    const module = await import(pathToFileURL(path.join(SCENE_DIRECTORY, fileName)));
    const scenes = module.default.filter((scene) => scenePattern.test(scene.name));
    if (scenes.length > 0) sceneFiles.push({ name, scenes });
  }
  if (sceneFiles.length === 0) {
    throw new SetupError(`No scene in ${SCENE_DIRECTORY} matches "${pattern}".`);
  }
  return sceneFiles;
}
