// A phone's status bar and home bar, drawn over the app.

import { useEffect, useState, type ReactElement } from 'react';

import type { DeviceClock } from '../../packages/mobile/src/ports/clock';
import type { ConnectionMode } from '../stand-ins/browser/connection';
import { watchDeviceSettings } from '../stand-ins/browser/deviceSettings';

const TICK_INTERVAL_MS = 1000;
const SIGNAL_BAR_HEIGHTS = [4.5, 7, 9.5, 12];
const SIGNAL_BAR_COUNTS: Record<ConnectionMode, number> = {
  online: 4,
  slow: 2,
  dropping: 1,
  offline: 0,
};

interface SystemBarsProps {
  clock: DeviceClock;
}

export function SystemBars({ clock }: SystemBarsProps): ReactElement {
  const [now, setNow] = useState(clock.now);
  const [connection, setConnection] = useState<ConnectionMode>('online');

  useEffect(
    () => watchDeviceSettings(settings => setConnection(settings.connection)),
    []
  );
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <div
      aria-hidden
      className="system-bars"
      data-time={now.toLocaleTimeString('en-GB', { timeStyle: 'short' })}
    >
      <svg width="54" height="13" fill="currentColor">
        {SIGNAL_BAR_HEIGHTS.map((height, index) => (
          <rect
            key={height}
            x={index * 5}
            y={12.5 - height}
            width="3.2"
            height={height}
            rx="1"
            opacity={index < SIGNAL_BAR_COUNTS[connection] ? 1 : 0.3}
          />
        ))}
        <rect x="27" y="0.5" width="24" height="12" rx="3.8" />
        <rect x="52" y="4.5" width="1.6" height="4" rx="0.8" opacity="0.5" />
      </svg>
    </div>
  );
}
