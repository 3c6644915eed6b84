import Papa from 'papaparse';

import { waitUntil } from '../waitUntil.js';

/** Waits for `device` to share a file, and returns its rows as objects keyed by header. */
export async function readSharedCsv(device) {
  const { bytes } = await waitUntil(() => device.sharing.getSharedFiles().at(-1));
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data;
}
