// Android's picker dialogs. It has no combined one, so 'datetime' opens the date
// dialog and then the time dialog.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { truncateToMinute } from '@wayover/shared';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../ports/dateTimePicker';

type DialogMode = 'date' | 'time';

const DIALOG_SEQUENCES: Record<DateTimePickerProps['mode'], DialogMode[]> = {
  date: ['date'],
  datetime: ['date', 'time'],
};

/** Resolves with null if the dialog is dismissed or cannot open. */
function openDialog(
  mode: DialogMode,
  value: Date,
  props: DateTimePickerProps
): Promise<Date | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: props.timeZone,
      maximumDate: props.maximumDate,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    })
  );
}

async function pickValue(props: DateTimePickerProps): Promise<Date | null> {
  let value: Date | null = props.value;
  for (const mode of DIALOG_SEQUENCES[props.mode]) {
    value = await openDialog(mode, value, props);
    if (!value) return null;
  }
  return truncateToMinute(value);
}

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const startPicking = useEffectEvent(() => pickValue(props));
  const reportResult = useEffectEvent((value: Date | null) =>
    value ? props.onConfirm(value) : props.onCancel()
  );

  useEffect(() => {
    let isOpen = true;
    startPicking().then(value => {
      if (!isOpen) return;
      isOpen = false;
      reportResult(value);
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
