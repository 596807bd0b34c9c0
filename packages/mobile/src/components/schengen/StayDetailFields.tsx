// The editor's optional fields: crossings, the note and the permit mark.

import { MAX_STAY_NOTE_LENGTH, type Crossing } from '@wayover/shared';
import { useMemo, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { translate } from '../../i18n';
import { SwitchRow, TextField } from '..';
import type { StayFormControl } from '../../helpers/schengen/stayForm';
import { CrossingPicker } from '../crossings/CrossingPicker';

interface StayDetailFieldsProps {
  control: StayFormControl;
  crossings: Crossing[];
}

export function StayDetailFields({
  control,
  crossings,
}: StayDetailFieldsProps): ReactElement {
  const hasExit = useWatch({ control, name: 'exitDate' }) !== null;
  const externalCrossings = useMemo(
    () => crossings.filter(crossing => crossing.kind === 'external'),
    [crossings]
  );

  function renderCrossingField(side: 'entry' | 'exit'): ReactElement {
    return (
      <Controller
        control={control}
        name={`${side}CrossingId`}
        render={({ field }) => (
          <CrossingPicker
            label={translate(`schengen.editor.${side}Crossing`)}
            crossings={externalCrossings}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderCrossingField('entry')}
      {hasExit && renderCrossingField('exit')}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('schengen.editor.note')}
            placeholder={translate('common.optional')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            characterLimit={MAX_STAY_NOTE_LENGTH}
            multiline
          />
        )}
      />
      <Controller
        control={control}
        name="hasPermit"
        render={({ field }) => (
          <SwitchRow
            title={translate('schengen.editor.permit')}
            subtitle={translate('schengen.editor.permitHint')}
            value={field.value}
            onChange={field.onChange}
            hasDivider={false}
          />
        )}
      />
    </>
  );
}
