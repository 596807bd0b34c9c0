import '../../i18n';

import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TextField } from '../TextField';
import { ToastProvider, useToast } from '../ToastProvider';

const KEYBOARD_HEIGHT = 336;
const BOTTOM_INSET = 34;

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext
      value={{ top: 47, bottom: BOTTOM_INSET, left: 0, right: 0 }}
    >
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => jest.useFakeTimers());

test('a toast clears an open keyboard and the navigation bar under it', () => {
  const { result } = renderHook(useToast, { wrapper: Providers });
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: KEYBOARD_HEIGHT },
    })
  );

  act(() => result.current({ message: 'New code sent.' }));

  expect(StyleSheet.flatten(screen.root.props.style).bottom).toBeGreaterThan(
    KEYBOARD_HEIGHT + BOTTOM_INSET
  );
});

test('a multiline field leaves scrolling to the page', () => {
  render(<TextField label="Comment" multiline />);

  expect(screen.getByLabelText('Comment')).toHaveProp('scrollEnabled', false);
});
