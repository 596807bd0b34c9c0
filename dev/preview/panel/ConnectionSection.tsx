// Switches the phone between a good, slow, dropping and absent connection.

import type { ReactElement } from 'react';

import type { ConnectionMode } from '../../stand-ins/browser/connection';
import { updateDeviceSettings } from '../../stand-ins/browser/deviceSettings';
import { PanelSection } from './PanelSection';
import { PanelSegments } from './PanelSegments';
import { useDeviceSettings } from './useDeviceSettings';

const OPTIONS: { value: ConnectionMode; label: string; hint: string }[] = [
  { value: 'online', label: 'Online', hint: 'Full signal' },
  { value: 'slow', label: 'Slow', hint: 'Every request takes 3 seconds' },
  {
    value: 'dropping',
    label: 'Dropping',
    hint: 'Slow, and half of the requests fail',
  },
  { value: 'offline', label: 'Offline', hint: 'Airplane value' },
];

export function ConnectionSection(): ReactElement {
  const { connection } = useDeviceSettings();

  return (
    <PanelSection
      title="Connection"
      hint={OPTIONS.find(({ value }) => value === connection)?.hint}
    >
      <PanelSegments
        options={OPTIONS}
        value={connection}
        onChange={value => updateDeviceSettings({ connection: value })}
      />
    </PanelSection>
  );
}
