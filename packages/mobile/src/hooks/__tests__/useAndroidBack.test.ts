import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '../useAndroidBack';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => jest.restoreAllMocks());

test('a focused screen consumes the back action', () => {
  useIsFocused.mockReturnValue(true);
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a covered screen leaves the back action to the navigator', () => {
  useIsFocused.mockReturnValue(false);
  renderHook(() => useAndroidBack(true, jest.fn()));

  expect(BackHandler.addEventListener).not.toHaveBeenCalled();
});
