// 1.1.1 wrote no shift statuses. Only today's are read, for the alerts on Home.

import { sortBy } from 'es-toolkit/array';

import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { buildShiftStatus } from '../../../domain/shift/shiftStatus.js';
import { buildShiftSegmentsQuery } from './addShiftStatuses.query.js';

export const addShiftStatusesStep = {
  name: 'add-shift-statuses',
  collection: 'shifts',

  async listWrites(shift, { readDocument, readDocuments }) {
    const path = `shiftStatuses/${shift.id}`;
    const now = Date.now();
    if (shift.expiresAt < now || (await readDocument(path)) !== null) return [];
    const segments = await readDocuments(buildShiftSegmentsQuery({ shift }));
    const points = sortBy(segments.flatMap(decodeRouteSegment), ['recordedAt']);
    if (points.length === 0) return [];
    return [{ type: 'set', path, fields: { ...buildShiftStatus(shift, points), uploadedAt: now } }];
  },
};
