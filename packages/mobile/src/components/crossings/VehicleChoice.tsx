// The choice between car, truck and bus.

import { VEHICLES, type Vehicle } from '@wayover/shared';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { translate } from '../../i18n';
import { SegmentedControl } from '../SegmentedControl';

const VEHICLE_ICONS = { car: Car, truck: Truck, bus: Bus };

interface VehicleChoiceProps {
  value: Vehicle;
  onChange: (vehicle: Vehicle) => void;
  vehicles?: readonly Vehicle[];
  variant?: 'track' | 'capsule';
  isDeferred?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VehicleChoice({
  vehicles = VEHICLES,
  ...controlProps
}: VehicleChoiceProps): ReactElement {
  const options = vehicles.map(vehicle => ({
    value: vehicle,
    label: translate(`common.vehicles.${vehicle}`),
    icon: VEHICLE_ICONS[vehicle],
  }));
  return (
    <SegmentedControl
      label={translate('crossings.vehicle')}
      options={options}
      {...controlProps}
    />
  );
}
