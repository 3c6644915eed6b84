// The phone is an iframe, so window dimensions, modals and sheets are confined to its screen.

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { create, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEVICE_KEY_PREFIX } from '../device/fakeStorage.js';
import ErpSection from './panel/ErpSection.js';
import InputSection from './panel/InputSection.js';
import LocationSection from './panel/LocationSection.js';
import LoginSection from './panel/LoginSection.js';
import OutputSection from './panel/OutputSection.js';
import PermissionSection from './panel/PermissionSection.js';
import SystemSection from './panel/SystemSection.js';
import { PHONE_WINDOW_NAME } from './windowName.js';

// The fake services are on loopback, so they are reachable when the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const useAppearance = create(
  persist(() => ({ colorScheme: 'light' }), {
    name: `${DEVICE_KEY_PREFIX}preview/appearance`,
    storage: createJSONStorage(() => sessionStorage),
  }),
);

function BackgroundCover({ appState }) {
  const { isActive } = useStore(appState.store);
  if (isActive) return null;
  return (
    <button className="background-cover" onClick={() => appState.setIsActive(true)}>
      Footfall is in the background. Click to return.
    </button>
  );
}

export default function Preview() {
  const iframeRef = useRef(null);
  const [phone, setPhone] = useState(null);
  const { colorScheme } = useAppearance();

  return (
    <main className="preview">
      <div className="phone-frame">
        {/* An iframe's color-scheme sets prefers-color-scheme for its content. */}
        <iframe
          ref={iframeRef}
          name={PHONE_WINDOW_NAME}
          title="Phone"
          src="/"
          style={{ colorScheme }}
          onLoad={(event) => setPhone(event.target.contentWindow.footfall)}
        />
        {phone && <BackgroundCover appState={phone.device.appState} />}
      </div>
      <aside className="panel">
        <h1>
          Footfall <span>preview</span>
        </h1>
        {phone && (
          <QueryClientProvider client={queryClient}>
            <LoginSection signIn={phone.signIn} />
            <LocationSection
              location={phone.device.location}
              gps={phone.gps}
              services={phone.services}
            />
            <SystemSection
              device={phone.device}
              colorScheme={colorScheme}
              onColorSchemeChange={(value) => useAppearance.setState({ colorScheme: value })}
              onRestart={() => iframeRef.current.contentWindow.location.replace('/')}
            />
            <PermissionSection device={phone.device} />
            <InputSection device={phone.device} />
            <ErpSection session={phone.services.session} />
            <OutputSection device={phone.device} />
          </QueryClientProvider>
        )}
      </aside>
    </main>
  );
}
