// Renders a component inside the providers that the component set needs.

import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DeviceContext } from '../../src/context/DeviceContext.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { createNodeMock } from '../support/createNodeMock.js';

export function renderComponent(element) {
  const device = {
    accessibility: { moveFocus: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
  };
  const i18n = createI18n();

  function Providers({ children }) {
    return (
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </DeviceContext>
    );
  }

  render(element, { wrapper: Providers, createNodeMock });
  return { device, i18n };
}
