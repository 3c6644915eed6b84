import { useStore } from 'zustand';

import { POSITIONS } from '../positions.js';
import { Checkbox, Section } from './controls.js';
import NextTaskButton from './NextTaskButton.js';

export default function LocationSection({ location, gps, services }) {
  const { position, hasSignal } = useStore(location.store);
  const { walker } = useStore(gps.store);

  return (
    <Section title="Location">
      <div className="actions">
        {Object.values(POSITIONS).map(({ label, point }) => (
          <button key={label} onClick={() => gps.moveTo(point)}>
            {label}
          </button>
        ))}
        <NextTaskButton services={services} gps={gps} />
      </div>
      <Checkbox
        label="Walk along the streets"
        isChecked={walker !== null}
        onChange={gps.setIsWalking}
      />
      <Checkbox label="GPS signal" isChecked={hasSignal} onChange={location.setHasSignal} />
      <Checkbox
        label="Simulated location"
        isChecked={position.isMocked}
        onChange={(isMocked) => location.setPosition({ isMocked })}
      />
      <p>
        At {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
      </p>
    </Section>
  );
}
