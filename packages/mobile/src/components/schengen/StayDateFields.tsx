// The editor's entry and exit dates, with their error and "Still inside".

import type { CalendarDate } from '@wayover/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { translate } from '../../i18n';
import { Columns, FieldError, SwitchRow } from '..';
import type { StayFormControl } from '../../helpers/schengen/stayForm';
import { DateField } from './DateField';

interface StayDateFieldsProps {
  control: StayFormControl;
  today: CalendarDate;
  isExitRequired: boolean;
  latestExitDate?: CalendarDate;
}

export function StayDateFields({
  control,
  today,
  isExitRequired,
  latestExitDate,
}: StayDateFieldsProps): ReactElement {
  const entry = useController({
    control,
    name: 'entryDate',
    rules: { deps: 'exitDate' },
  });
  const exit = useController({
    control,
    name: 'exitDate',
    rules: { deps: 'entryDate' },
  });
  const entryDate = entry.field.value;
  const exitDate = exit.field.value;
  const defaultExitDate = entryDate && entryDate > today ? entryDate : today;

  return (
    <>
      <Columns>
        <DateField
          label={translate('schengen.editor.entryDate')}
          value={entryDate}
          onChange={entry.field.onChange}
          today={today}
          initialDate={exitDate}
          isInvalid={entry.fieldState.invalid}
        />
        <DateField
          label={translate('schengen.editor.exitDate')}
          value={exitDate}
          onChange={exit.field.onChange}
          today={today}
          placeholder={
            isExitRequired
              ? undefined
              : translate('schengen.editor.stillInside')
          }
          initialDate={entryDate}
          maximumDate={latestExitDate}
          isInvalid={exit.fieldState.invalid}
        />
      </Columns>
      <FieldError
        message={(entry.fieldState.error ?? exit.fieldState.error)?.message}
      />
      {!isExitRequired && (
        <SwitchRow
          title={translate('schengen.editor.stillInside')}
          value={exitDate === null}
          onChange={isInside =>
            exit.field.onChange(isInside ? null : defaultExitDate)
          }
        />
      )}
    </>
  );
}
