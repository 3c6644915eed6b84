// The library's Jest mock has no portal, so these tests render its layers beside the provider.

import { act, renderHook, screen } from '@testing-library/react-native';

import { createFakeDeviceCore } from '../../dev/device/createFakeDeviceCore.js';
import AppText from '../../src/components/ui/AppText.js';
import SheetProvider, { SheetLayer } from '../../src/components/ui/SheetProvider.js';
import { DeviceContext } from '../../src/context/DeviceContext.js';
import { useDeepLinks } from '../../src/navigation/useDeepLinks.js';
import { sheetStore } from '../../src/store/sheetStore.js';
import { renderComponent } from './renderComponent.js';

function ScreenWithSheets({ titles }) {
  return (
    <>
      <SheetProvider>
        <AppText>Timeline</AppText>
      </SheetProvider>
      {titles.map((title) => (
        <SheetLayer key={title}>
          <AppText>{title}</AppText>
        </SheetLayer>
      ))}
    </>
  );
}

function getAccessibleTexts() {
  return screen.getAllByRole('text').map((text) => text.props.children);
}

test.each([
  [[], 'Timeline'],
  [['Follow-up'], 'Follow-up'],
  [['Follow-up', 'Discard'], 'Discard'],
])('with the sheets %j open, screen readers reach only "%s"', (titles, expectedText) => {
  renderComponent(<ScreenWithSheets titles={titles} />);

  expect(getAccessibleTexts()).toEqual([expectedText]);
});

test('screen readers reach the screen again after its sheet closes', () => {
  renderComponent(<ScreenWithSheets titles={['Follow-up']} />);

  screen.rerender(<ScreenWithSheets titles={[]} />);

  expect(getAccessibleTexts()).toEqual(['Timeline']);
});

test('a link opens its screen only after the open sheet closes', async () => {
  const device = createFakeDeviceCore();
  const navigationRef = {
    isReady: () => true,
    getRootState: () => ({ routeNames: ['LeadDetail'] }),
    navigate: jest.fn(),
  };
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  renderHook(() => useDeepLinks(navigationRef), { wrapper });
  const { addSheet, removeSheet } = sheetStore.getState();
  addSheet('menu');

  await act(() => device.linking.openUrl('footfall://leads/lead-2'));
  expect(navigationRef.navigate).not.toHaveBeenCalled();

  act(() => removeSheet('menu'));
  expect(navigationRef.navigate).toHaveBeenCalledTimes(1);
});
