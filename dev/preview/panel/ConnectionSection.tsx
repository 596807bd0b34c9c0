// Switches the phone between a good, slow, dropping and absent connection.

import type { ReactElement } from 'react';

import type { ConnectionMode } from '../../stand-ins/browser/connection';
import { updateDeviceSettings } from '../../stand-ins/browser/deviceSettings';
import { PanelSection } from './PanelSection';
import { useDeviceSettings } from './useDeviceSettings';

const OPTIONS: { mode: ConnectionMode; label: string; hint: string }[] = [
  { mode: 'online', label: 'Online', hint: 'Full signal' },
  { mode: 'slow', label: 'Slow', hint: 'Every request takes 3 seconds' },
  {
    mode: 'dropping',
    label: 'Dropping',
    hint: 'Slow, and half of the requests fail',
  },
  { mode: 'offline', label: 'Offline', hint: 'Airplane mode' },
];

export function ConnectionSection(): ReactElement {
  const { connection } = useDeviceSettings();

  return (
    <PanelSection
      title="Connection"
      hint={OPTIONS.find(({ mode }) => mode === connection)?.hint}
    >
      <div className="panel-segments">
        {OPTIONS.map(({ mode, label }) => (
          <button
            key={mode}
            aria-pressed={mode === connection}
            onClick={() => updateDeviceSettings({ connection: mode })}
          >
            {label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
