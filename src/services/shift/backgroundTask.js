// One delivery of fixes to the background task. Android runs it as a job and drops the fixes once
// the app's jobs have used their quota, 15 minutes a day or more. Waiting for an upload therefore
// draws on a token bucket, which is stored because each delivery can be a new headless start.

import { clamp } from 'es-toolkit/math/clamp';
import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue } from '../storedValue.js';

const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;
const BUDGET_CAPACITY_MS = 20 * SECOND_MS;
// 400 s of waiting in 10 hours, or 333 ms for each batch of fixes.
const BUDGET_REFILL_RATE = 1 / 90;

const logTaskError = createErrorLogger('The background task');

export function createBackgroundTask(
  { clock, device, diagnostics, queue, tracker },
  startServices,
) {
  const storedBudget = createStoredValue(device.storage, 'uploadBudget');

  async function readBudgetMs(now) {
    const budget = await storedBudget.read();
    if (budget === null) return BUDGET_CAPACITY_MS;
    const refillMs = Math.max(0, now - budget.updatedAt) * BUDGET_REFILL_RATE;
    return Math.min(budget.remainingMs + refillMs, BUDGET_CAPACITY_MS);
  }

  // Timers pause and a headless runtime ends when the task returns, so the upload is awaited.
  async function awaitUploadWithinBudget() {
    const startedAt = clock.now();
    const budgetMs = await readBudgetMs(startedAt);
    if (budgetMs <= 0) return;
    await pTimeout(queue.flushIfDue(), { milliseconds: FLUSH_TIMEOUT_MS, message: false });
    const remainingMs = budgetMs - clamp(clock.now() - startedAt, 0, FLUSH_TIMEOUT_MS);
    if (remainingMs <= 0) diagnostics.logEvent('uploadBudgetExhausted');
    await storedBudget.write({ remainingMs, updatedAt: startedAt });
  }

  async function handleFixes(fixes) {
    await startServices();
    const hasQueuedItem = await tracker.recordFixes(fixes);
    if (!hasQueuedItem || device.appState.getIsActive()) return;
    await awaitUploadWithinBudget();
    // A refusal can show that the shift has ended elsewhere.
    await tracker.syncTrackingState({ shouldRestart: false });
  }

  return (fixes) => handleFixes(fixes).catch(logTaskError);
}
