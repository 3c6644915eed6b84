import { formatEvent } from '../../../domain/diagnostics/logLine.js';
import { summarizeQueue } from '../../../domain/queue/queueSummary.js';
import { throwStorageError } from '../storedValue.js';

const FILE_NAME = 'footfall-diagnostics.txt';

/** Opens the share sheet with the log, under the phone's model, `settingChecks` and queue counts. */
export async function shareDiagnostics({ device, diagnostics, queue }, settingChecks) {
  const { files, sharing, system } = device;
  const { recordCount, routeItemCount, rejectedCount } = summarizeQueue(
    queue.store.getState().items,
  );
  const lines = [
    `Footfall ${system.appVersion}`,
    `${system.manufacturer} ${system.modelName}, ${system.platform} ${system.osVersion}`,
    formatEvent('settings', Object.fromEntries(settingChecks.map(({ id, state }) => [id, state]))),
    formatEvent('queue', { recordCount, routeItemCount, rejectedCount }),
    '',
    await diagnostics.readLog(),
  ];
  const uri = files.getCacheUri(FILE_NAME);
  await files.write(uri, lines.join('\n')).catch(throwStorageError);
  await sharing.shareFile(uri, { mimeType: 'text/plain', dialogTitle: FILE_NAME });
}
