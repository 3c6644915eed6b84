import { useStore } from 'zustand';

import { Checkbox, Section, Select } from './controls.js';

const STATUS_OPTIONS = { undetermined: 'Allow when asked', granted: 'Allowed', denied: 'Denied' };
const LOCATION_OPTIONS = {
  undetermined: 'Allow when asked',
  background: 'Always',
  foreground: 'While using the app',
  denied: 'Denied',
};

function StatusSelect({ label, capability }) {
  const { permission } = useStore(capability.store);
  return (
    <Select
      label={label}
      value={permission.status}
      options={STATUS_OPTIONS}
      onChange={capability.setPermission}
    />
  );
}

export default function PermissionSection({ device: { location, camera, notifications } }) {
  const { permission } = useStore(location.store);

  // Later permission dialogs get the same answer, so the app cannot raise the chosen level.
  function setLocationLevel(level) {
    location.setPermission({ level });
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
        onChange={(isPrecise) => location.setPermission({ isPrecise })}
      />
      <Checkbox
        label="Location services"
        isChecked={permission.areServicesEnabled}
        onChange={(areServicesEnabled) => location.setPermission({ areServicesEnabled })}
      />
      <StatusSelect label="Camera" capability={camera} />
      <StatusSelect label="Notifications" capability={notifications} />
    </Section>
  );
}
