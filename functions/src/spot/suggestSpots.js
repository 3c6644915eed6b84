// Suggests places to prospect from the project's place file and its leads' source points.

import { existsSync } from 'node:fs';
import path from 'node:path';

import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';
import { NEARBY_RADIUS_M, SEARCH_RADIUS_M } from '../../../domain/spot/spotRadii.js';
import { rankPlaces } from '../../../domain/spot/spots.js';
import { defineCallable } from '../callable.js';
import { createQuery, readDocument } from '../database.js';
import { readPlaceFile } from './readPlaceFile.js';
import { buildQualifiedLeadsQuery } from './spots.query.js';

const PERMITTED_ROLES = ['manager', 'director'];
// A lead whose latitude differs more from the project's is near no candidate place.
const MAX_LAT_DELTA = (SEARCH_RADIUS_M + NEARBY_RADIUS_M) / (EARTH_RADIUS_M * toRadians(1));

const placesDirectory = defineString('PLACES_DIRECTORY', {
  default: 'data/places',
  description:
    'Directory of the <erpProjectCode>.xlsx or .csv place files, relative to functions/.',
});

async function readPlaces(project) {
  const basePath = path.join(placesDirectory.value(), project.erpProjectCode);
  const filePath = [`${basePath}.xlsx`, `${basePath}.csv`].find(existsSync);
  if (filePath === undefined) {
    throw new AppError('map:placesMissing', `Project ${project.id} has no place file ${basePath}`);
  }
  try {
    const { places } = await readPlaceFile(filePath);
    return places;
  } catch (error) {
    logError('Place data failed to load', {
      projectId: project.id,
      filePath,
      cause: error.message,
    });
    throw new AppError('map:placesUnavailable', `Project ${project.id} has an invalid place file`);
  }
}

async function readLeadPoints(project) {
  const descriptor = buildQualifiedLeadsQuery({
    projectId: project.id,
    minLat: project.centerLat - MAX_LAT_DELTA,
    maxLat: project.centerLat + MAX_LAT_DELTA,
  });
  const points = [];
  const query = createQuery(descriptor).select('sourceLat', 'sourceLng', 'exclusion');
  for await (const snapshot of query.stream()) {
    if (snapshot.get('exclusion')) continue;
    points.push({ lat: snapshot.get('sourceLat'), lng: snapshot.get('sourceLng') });
  }
  return points;
}

/** Returns `{ spots }` for the caller's project. */
export const suggestSpots = defineCallable({ inputSchema: z.object({}) }, async ({ caller }) => {
  if (!PERMITTED_ROLES.includes(caller.role) || caller.projectId === null) {
    throw new HttpsError('permission-denied', 'caller must be a manager or director of a project');
  }
  const project = await readDocument(`projects/${caller.projectId}`);
  const center = { lat: project.centerLat, lng: project.centerLng };
  const places = await readPlaces(project);
  return { spots: rankPlaces({ center, places, leadPoints: await readLeadPoints(project) }) };
});
