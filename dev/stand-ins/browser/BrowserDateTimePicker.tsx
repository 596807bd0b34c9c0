// The date and time picker as a dialog around the browser's own input.

import type { FormEvent, ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../../packages/mobile/src/ports/dateTimePicker';
import './dateTimePicker.css';
import { formatLocalDateTime, parseLocalDateTime } from './zonedTime';

/** `start` and `end` delimit the edited part of "YYYY-MM-DDTHH:mm". */
const INPUT_FORMATS = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { type, start, end } = INPUT_FORMATS[mode];
  const localDateTime = formatLocalDateTime(value, timeZone);

  // As on Android, the limits apply to the date and not to the time of day.
  const formatLimit = (
    limit: Date | undefined,
    time: string
  ): string | undefined => {
    if (!limit || mode === 'time') return undefined;
    const [date] = formatLocalDateTime(limit, timeZone).split('T');
    return `${date}T${time}`.slice(start, end);
  };

  const handleSubmit = (event: FormEvent<HTMLFormElement>): void => {
    event.preventDefault();
    const input = event.currentTarget.querySelector('input')!;
    const edited =
      localDateTime.slice(0, start) + input.value + localDateTime.slice(end);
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
              defaultValue={localDateTime.slice(start, end)}
              min={formatLimit(minimumDate, '00:00')}
              max={formatLimit(maximumDate, '23:59')}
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
