// Starting a shift. The first start explains tracking, then asks for foreground location,
// background location and notifications. Later starts ask only for what a shift cannot do without.

import { useState } from 'react';

import { getLocationProblem } from '../../../domain/shift/shift.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { useAction } from '../app/useAction.js';
import { usePreference } from '../app/usePreference.js';
import { useTrackingSettings } from './useTrackingSettings.js';

/**
 * A button takes `start` and `isBusy`, and `<StartShiftSheets flow />` takes the whole result.
 * `step` is 'intro', 'background', a location problem, or null when no sheet is open.
 */
export function useStartShift() {
  const { haptics, location } = useDevice();
  const { tracker } = useServices();
  const { userId } = useSession();
  const { openLocationSettings, requestNotificationPermission } = useTrackingSettings();
  const [introUserId, setIntroUserId] = usePreference('shiftIntroUserId');
  const [hasAskedPermissions, setHasAskedPermissions] = usePreference('hasAskedShiftPermissions');
  const [step, setStep] = useState(null);
  const { run, isBusy, error, clearError } = useAction((runStep) => {
    setStep(null);
    return runStep();
  });

  async function startTracking() {
    if (!hasAskedPermissions) {
      await requestNotificationPermission().catch(createErrorLogger('Requesting notifications'));
      setHasAskedPermissions(true);
    }
    await tracker.startShift();
    haptics.playSuccess();
  }

  async function requestForegroundLocation() {
    let permission = await location.getPermission();
    // Android also answers this request with its dialog for changing approximate to precise.
    if (permission.areServicesEnabled && !permission.isPrecise) {
      permission = await location.requestForegroundPermission();
    }
    const problem = getLocationProblem(permission);
    if (problem !== null) setStep(problem);
    else if (permission.level === 'foreground' && !hasAskedPermissions) setStep('background');
    else await startTracking();
  }

  async function requestBackgroundLocation() {
    await location.requestBackgroundPermission();
    await startTracking();
  }

  return {
    step,
    isBusy,
    error,
    start: () => (introUserId === userId ? run(requestForegroundLocation) : setStep('intro')),
    confirmIntro() {
      setIntroUserId(userId);
      return run(requestForegroundLocation);
    },
    allowBackground: () => run(requestBackgroundLocation),
    skipBackground: () => run(startTracking),
    openSettings: () => run(() => openLocationSettings(step)),
    close() {
      setStep(null);
      clearError();
    },
  };
}
