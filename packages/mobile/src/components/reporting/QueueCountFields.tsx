// The number of vehicles and of open lanes.

import { MAX_LANES_OPEN } from '@wayover/shared';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { translate } from '../../i18n';
import { Stepper, TextField } from '..';
import type { QueueCountForm } from '../../hooks/reporting/useQueueCountForm';

interface QueueCountFieldsProps {
  form: QueueCountForm;
  label: string;
  hint: string;
  /** Shown at the count when the fields are valid but their result is not. */
  problemMessage?: string;
  autoFocus?: boolean;
}

export function QueueCountFields({
  form,
  problemMessage,
  ...inputProps
}: QueueCountFieldsProps): ReactNode {
  return (
    <>
      <Controller
        control={form.control}
        name="carsQueueing"
        render={({ field, fieldState }) => (
          <TextField
            {...inputProps}
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message ?? problemMessage}
            onChangeText={field.onChange}
            enterKeyHint="done"
            inputMode="numeric"
          />
        )}
      />
      <Controller
        control={form.control}
        name="lanesOpen"
        render={({ field }) => (
          <Stepper
            label={translate('reporting.lanesOpen')}
            value={field.value}
            onChange={field.onChange}
            min={1}
            max={MAX_LANES_OPEN}
          />
        )}
      />
    </>
  );
}
