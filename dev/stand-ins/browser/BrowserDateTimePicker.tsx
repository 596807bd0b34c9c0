// The date and time picker as a dialog around the browser's own input.

import { getDateInZone } from '@wayover/shared';
import type { FormEvent, ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../../packages/mobile/src/ports/dateTimePicker';
import './dateTimePicker.css';
import { formatLocalDateTime, parseLocalDateTime } from './zonedTime';

/** `length` is that of the edited prefix of "YYYY-MM-DDTHH:mm". */
const INPUT_FORMATS = {
  date: { type: 'date', length: 10 },
  datetime: { type: 'datetime-local', length: 16 },
};

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { type, length } = INPUT_FORMATS[mode];
  const localDateTime = formatLocalDateTime(value, timeZone);

  // As on Android, the limit applies to the date and not to the time of day.
  const maximum =
    maximumDate && `${getDateInZone(maximumDate, timeZone)}T23:59`;

  const handleSubmit = (event: FormEvent<HTMLFormElement>): void => {
    event.preventDefault();
    const input = event.currentTarget.querySelector('input')!;
    const edited = input.value + localDateTime.slice(length);
    onConfirm(parseLocalDateTime(edited, timeZone));
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker" style={{ colorScheme }}>
        <div className="picker-backdrop" onClick={onCancel} />
        <form data-testid="date-time-picker" onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              required
              type={type}
              defaultValue={localDateTime.slice(0, length)}
              max={maximum?.slice(0, length)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
