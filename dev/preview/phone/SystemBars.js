// The status bar and home indicator. The clock shows the seeded project's time.

import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { toProjectDate } from '../../../domain/period.js';
import { getAfternoonUtcOffsetMinutes } from '../../seed/timeZone.js';

const CLOCK_INTERVAL_MS = 5000;

export default function SystemBars({ device, services, insets }) {
  const [nowMs, setNowMs] = useState(device.clock.now);
  const { isOnline } = useStore(device.network.store);
  const { level } = useStore(device.battery.store);
  const { project } = useStore(services.session.store);
  const utcOffsetMinutes = project?.utcOffsetMinutes ?? getAfternoonUtcOffsetMinutes(nowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(device.clock.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  // Modals are children of the body too, and the bars stay above them.
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: insets.top }}>
        {format(toProjectDate(nowMs, utcOffsetMinutes), 'HH:mm')}
        <svg width="52" height="12" fill="currentColor">
          <path
            d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
            opacity={isOnline ? 1 : 0.25}
          />
          <rect x="26.5" y="0.5" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
          <rect x="28.5" y="2.5" width={18 * level} height="7" rx="1.5" />
          <rect x="50" y="4" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </div>,
    document.body,
  );
}
