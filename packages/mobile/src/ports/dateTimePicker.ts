// The platform's date and time picker, as a modal dialog.

import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** 'date' keeps the time of day of `value`. */
  mode: 'date' | 'datetime';
  value: Date;
  /**
   * The IANA zone that the picker displays. For a calendar day, pass 'UTC' and
   * noon UTC of that day, then read the UTC date of the result.
   */
  timeZone: string;
  /** Android ignores it for the time of day: validate the result. */
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: 'light' | 'dark';
  /** `value` is truncated to the minute. */
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Opens when it mounts. The caller unmounts it after either callback. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
