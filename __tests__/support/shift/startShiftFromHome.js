import { userEvent } from '@testing-library/react-native';

import { waitUntil } from '../waitUntil.js';

/**
 * Starts the user's first shift on Home, answering the system prompts with `level`, 'background' or
 * 'foreground'. Takes the result of `renderApp` and returns the shift. It delivers no fix.
 */
export async function startShiftFromHome(
  { device, services, view },
  { level = 'background' } = {},
) {
  device.location.setRequestAnswer(level);
  for (const name of ['Start shift', 'Continue', 'Allow in background']) {
    await userEvent.press(await view.findByRole('button', { name }));
  }
  await waitUntil(() => services.tracker.store.getState().mode === level);
  await view.findByRole('button', { name: 'Stop shift' });
  return services.tracker.store.getState().shift;
}
