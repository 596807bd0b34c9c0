import '../../i18n';

import { NavigationContext } from '@react-navigation/native';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Banner } from '../Banner';
import { TextField } from '../TextField';
import { ToastProvider, useToast } from '../ToastProvider';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('VoiceOver announces a field’s error once', () => {
  render(<TextField label="Email" value="a" error="Check the address." />);
  screen.rerender(
    <TextField label="Email" value="an" error="Check the address." />
  );

  expect(announce.mock.calls).toEqual([
    ['Check the address.', { queue: true }],
  ]);
});

test('VoiceOver announces an error banner', () => {
  render(<Banner tone="error" message="You are offline." />);

  expect(announce).toHaveBeenCalledWith('You are offline.', { queue: true });
});

test('VoiceOver ignores an error on a hidden screen', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Banner tone="error" message="Over the limit" />
    </NavigationContext>
  );

  expect(announce).not.toHaveBeenCalled();
});

test('Android leaves a field’s error to its live region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<TextField label="Email" error="Check the address." />);

  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  expect(announce).not.toHaveBeenCalled();
});

test('a toast lasts for the system’s accessibility timeout', async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValue(30_000);
  const { result } = renderHook(useToast, { wrapper: Providers });
  await act(async () => result.current({ message: 'Stay saved' }));

  act(() => jest.advanceTimersByTime(29_999));
  expect(screen.getByText('Stay saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Stay saved')).toBeNull();
});
