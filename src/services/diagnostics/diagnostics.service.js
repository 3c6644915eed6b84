// A bounded log of errors and tracking events. It is two files: when the current one is full, it
// replaces the previous one. Appending reads nothing, which keeps a headless start short.

import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function/noop';

import { formatError, formatEvent } from '../../../domain/diagnostics/logLine.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { subscribeToErrors } from '../../utils/errorLogger.js';

export const MAX_LOG_FILE_BYTES = 64 * 1024;
const MAX_UNWRITTEN_LINE_COUNT = 100;
// An error that repeats with every fix would push everything else out of the log.
const ERROR_REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

export function createDiagnosticsService({ clock, device: { files } }) {
  const currentUri = files.getDocumentUri('diagnostics/current.log');
  const previousUri = files.getDocumentUri('diagnostics/previous.log');
  const mutex = new Mutex();
  const loggedTimesByError = new Map();
  let unwrittenLines = [];

  async function writeLine(line) {
    unwrittenLines = [...unwrittenLines, line].slice(-MAX_UNWRITTEN_LINE_COUNT);
    const text = unwrittenLines.join('');
    const sizeBytes = (await files.getSize(currentUri)) ?? 0;
    if (sizeBytes + text.length > MAX_LOG_FILE_BYTES) await files.move(currentUri, previousUri);
    await files.append(currentUri, text);
    unwrittenLines = [];
  }

  function appendLine(text) {
    const line = `${new Date(clock.now()).toISOString()} ${text}\n`;
    // A line that full storage refuses is written with the next one.
    mutex.runExclusive(() => writeLine(line)).catch(noop);
  }

  function logError(operationName, error) {
    const text = formatError(operationName, error);
    const loggedAt = loggedTimesByError.get(text) ?? -Infinity;
    if (Math.abs(clock.now() - loggedAt) < ERROR_REPEAT_INTERVAL_MS) return;
    loggedTimesByError.set(text, clock.now());
    appendLine(text);
  }

  async function readFile(uri) {
    return (await files.exists(uri)) ? new TextDecoder().decode(await files.readBytes(uri)) : '';
  }

  return {
    stop: subscribeToErrors(logError),

    /** See `formatEvent` for the `details` that are kept. */
    logEvent: (eventName, details) => appendLine(formatEvent(eventName, details)),

    /** Returns the log as text, oldest line first. */
    readLog: () =>
      mutex.runExclusive(async () =>
        [await readFile(previousUri), await readFile(currentUri), ...unwrittenLines].join(''),
      ),
  };
}
