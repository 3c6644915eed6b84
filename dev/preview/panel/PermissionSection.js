import { useStore } from 'zustand';

import { Checkbox, Section, Select } from './controls.js';

const STATUS_OPTIONS = { undetermined: 'Allow when asked', granted: 'Allowed', denied: 'Denied' };
const LOCATION_OPTIONS = {
  undetermined: 'Allow when asked',
  background: 'Always',
  foreground: 'While using the app',
  denied: 'Denied',
};

function StatusSelect({ label, capability, onChange }) {
  const { permission } = useStore(capability.store);
  return (
    <Select
      label={label}
      value={permission.status}
      options={STATUS_OPTIONS}
      onChange={(status) => onChange(capability, status)}
    />
  );
}

export default function PermissionSection({
  device: { appState, location, camera, notifications },
}) {
  const { permission } = useStore(location.store);

  // On a phone the user leaves the app to change a permission, and the app reads it on return.
  function changePermission(capability, value) {
    const wasActive = appState.getIsActive();
    appState.setIsActive(false);
    capability.setPermission(value);
    appState.setIsActive(wasActive);
  }

  // Later permission dialogs get the same answer, so the app cannot raise the chosen level.
  function setLocationLevel(level) {
    changePermission(location, { level });
    location.setRequestAnswer(level === 'undetermined' ? 'background' : level);
  }

  return (
    <Section title="Permissions">
      <Select
        label="Location"
        value={permission.level}
        options={LOCATION_OPTIONS}
        onChange={setLocationLevel}
      />
      <Checkbox
        label="Precise location"
        isChecked={permission.isPrecise}
        onChange={(isPrecise) => changePermission(location, { isPrecise })}
      />
      <Checkbox
        label="Location services"
        isChecked={permission.areServicesEnabled}
        onChange={(areServicesEnabled) => changePermission(location, { areServicesEnabled })}
      />
      <StatusSelect label="Camera" capability={camera} onChange={changePermission} />
      <StatusSelect label="Notifications" capability={notifications} onChange={changePermission} />
    </Section>
  );
}
