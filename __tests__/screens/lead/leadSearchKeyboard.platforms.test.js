import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createStaffedProject } from '../../support/fixtures.js';
import { openLeadList } from '../../support/lead/leadSteps.js';
import { renderApp } from '../../support/renderApp.js';

test('with large text and the keyboard open, the lead list hides its heading', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  const { prospector } = await createStaffedProject();
  await renderApp({ user: prospector });
  await openLeadList();
  const heading = screen.getByRole('heading', { name: 'Your leads' });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });

  await waitFor(() => expect(heading).not.toBeVisible());
  expect(screen.getByLabelText('Search leads')).toBeVisible();
});
