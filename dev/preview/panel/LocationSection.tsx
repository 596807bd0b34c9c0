// Chooses the position that the phone reports, or denies the permission.

import type { ReactElement } from 'react';

import {
  DEFAULT_POSITION,
  updateDeviceSettings,
} from '../../stand-ins/browser/deviceSettings';
import { PanelSection } from './PanelSection';
import { useDeviceSettings } from './useDeviceSettings';

const OPTIONS = [
  { label: 'Bačka Topola, Serbia', position: DEFAULT_POSITION },
  { label: 'Munich, Germany', position: { lat: 48.137, lng: 11.575 } },
  { label: 'Dubrovnik, Croatia', position: { lat: 42.65, lng: 18.094 } },
  { label: 'Edirne, Türkiye', position: { lat: 41.677, lng: 26.556 } },
  { label: 'Lviv, Ukraine', position: { lat: 49.84, lng: 24.03 } },
  { label: 'Canterbury, United Kingdom', position: { lat: 51.28, lng: 1.08 } },
  { label: 'Permission denied', position: null },
];

export function LocationSection(): ReactElement {
  const { position } = useDeviceSettings();
  const selectedOption = OPTIONS.find(
    option => option.position?.lat === position?.lat
  );

  return (
    <PanelSection title="Location" hint="Used when the app next asks">
      <select
        aria-label="Location"
        value={selectedOption?.label}
        onChange={({ target }) =>
          updateDeviceSettings({
            position: OPTIONS[target.selectedIndex]!.position,
          })
        }
      >
        {OPTIONS.map(({ label }) => (
          <option key={label}>{label}</option>
        ))}
      </select>
    </PanelSection>
  );
}
