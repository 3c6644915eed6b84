import { useStore } from 'zustand';

import { Checkbox, Section, Select } from './controls.js';

const LANGUAGE_OPTIONS = { en: 'English', zh: '简体中文' };
const COLOR_SCHEME_OPTIONS = { light: 'Light', dark: 'Dark' };

export default function SystemSection({ device, colorScheme, onColorSchemeChange, onRestart }) {
  const { isOnline } = useStore(device.network.store);
  const { isActive } = useStore(device.appState.store);
  const { languageCode } = useStore(device.localization.store);

  // A phone restarts its apps when its language changes.
  function changeLanguage(value) {
    device.localization.setLanguageCode(value);
    onRestart();
  }

  return (
    <Section title="Phone">
      <Checkbox
        label="Offline"
        isChecked={!isOnline}
        onChange={(isOffline) => device.network.setIsOnline(!isOffline)}
      />
      <Checkbox
        label="App in the background"
        isChecked={!isActive}
        onChange={(isInBackground) => device.appState.setIsActive(!isInBackground)}
      />
      <Select
        label="Language"
        value={languageCode}
        options={LANGUAGE_OPTIONS}
        onChange={changeLanguage}
      />
      <Select
        label="Color scheme"
        value={colorScheme}
        options={COLOR_SCHEME_OPTIONS}
        onChange={onColorSchemeChange}
      />
      <button onClick={onRestart}>Restart the app</button>
    </Section>
  );
}
