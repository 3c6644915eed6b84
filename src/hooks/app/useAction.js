import { useRef, useState } from 'react';

import { AppError } from '../../../domain/appError.js';
import { createErrorLogger } from '../../utils/errorLogger.js';

const logActionError = createErrorLogger('An action');

const IDLE_STATE = { isBusy: false, error: null };

/**
 * Wraps an async `action` for a button. `run` ignores calls while one is in progress, and stores a
 * failure in `error` in place of throwing it.
 */
export function useAction(action) {
  const [state, setState] = useState(IDLE_STATE);
  // State is not enough: two taps can arrive before the next render.
  const isBusyRef = useRef(false);

  async function run(...parameters) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setState({ isBusy: true, error: null });
    try {
      await action(...parameters);
      setState(IDLE_STATE);
    } catch (error) {
      if (!(error instanceof AppError)) logActionError(error);
      setState({ isBusy: false, error });
    }
    isBusyRef.current = false;
  }

  return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
}
