import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import { applyLeadChange } from './applyLeadChange.js';
import { applyUserChange } from './applyUserChange.js';

export const updateRankings = onDocumentWritten(
  { document: 'leads/{leadId}', retry: true },
  ({ data }) => applyLeadChange(decodeSnapshot(data.before), decodeSnapshot(data.after)),
);

export const updateMemberRankings = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  ({ data }) => applyUserChange(decodeSnapshot(data.before), decodeSnapshot(data.after)),
);
