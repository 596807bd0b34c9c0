// Both date and time pickers against the callbacks of the native picker.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { HeroCard } from '../../components/Card';
import '../../i18n';
import { schemeColors } from '../../theme';
import { AndroidDateTimePicker } from '../dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '../dateTimePicker/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'datetime',
  value: new Date('2027-07-16T12:20:00Z'),
  timeZone: 'Europe/Sofia',
  title: 'Joined the queue',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = instant =>
    act(async () => getOpenDialog().onValueChange({}, new Date(instant)));

  test('opens the time dialog on the picked date, in the given zone', async () => {
    render(<AndroidDateTimePicker {...props} />);
    expect(getOpenDialog()).toMatchObject({
      mode: 'date',
      timeZoneName: 'Europe/Sofia',
    });

    await confirmDialog('2027-07-15T12:20:00Z');
    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      timeZoneName: 'Europe/Sofia',
      value: new Date('2027-07-15T12:20:00Z'),
    });
  });

  test('confirms once, after the last dialog', async () => {
    render(<AndroidDateTimePicker {...props} />);
    await confirmDialog('2027-07-15T12:20:00Z');
    await confirmDialog('2027-07-15T20:30:45Z');
    expect(props.onConfirm.mock.calls).toEqual([
      [new Date('2027-07-15T20:30:00Z')],
    ]);
  });

  test.each(['onDismiss', 'onError'])('cancels on %s', async callbackName => {
    render(<AndroidDateTimePicker {...props} />);
    await act(async () => getOpenDialog()[callbackName]());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('does not reset the open dialog on a re-render', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(
      <AndroidDateTimePicker
        {...props}
        value={new Date('2027-07-16T12:21:00Z')}
      />
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog without a callback on unmount', async () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    await act(async () => getOpenDialog().onDismiss());

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const getNativePicker = () => screen.UNSAFE_getByType('NativePicker');

  beforeEach(() => {
    render(
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <HeroCard>
          <IosDateTimePicker {...props} />
        </HeroCard>
      </SafeAreaInsetsContext>
    );
    fireEvent(
      getNativePicker(),
      'valueChange',
      {},
      new Date('2027-07-15T20:30:45Z')
    );
  });

  test('displays the given zone', () => {
    expect(getNativePicker().props.timeZoneName).toBe('Europe/Sofia');
  });

  test('has the colours of its scheme inside a hero card', () => {
    expect(screen.getByText(props.title)).toHaveStyle({
      color: schemeColors.light.text,
    });
  });

  test('confirms the last value, truncated to the minute', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm.mock.calls).toEqual([
      [new Date('2027-07-15T20:30:00Z')],
    ]);
  });

  test('discards the value on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
