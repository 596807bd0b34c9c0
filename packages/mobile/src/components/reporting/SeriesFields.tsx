// The direction and vehicle of a report or a queue count.

import type { CountryPair, Series } from '@wayover/shared';
import { memo, type ReactElement } from 'react';

import { DirectionChoice } from '../crossings/DirectionChoice';
import { VehicleChoice } from '../crossings/VehicleChoice';

type SeriesField = 'direction' | 'vehicle';

interface SeriesFieldsProps extends Pick<Series, SeriesField> {
  crossing: CountryPair;
  onChange<Field extends SeriesField>(field: Field, value: Series[Field]): void;
}

export const SeriesFields = memo(function SeriesFields({
  crossing,
  direction,
  vehicle,
  onChange,
}: SeriesFieldsProps): ReactElement {
  return (
    <>
      <DirectionChoice
        crossing={crossing}
        value={direction}
        onChange={value => onChange('direction', value)}
      />
      <VehicleChoice
        value={vehicle}
        onChange={value => onChange('vehicle', value)}
      />
    </>
  );
});
