import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useDirectionPrompt } from '../useDirectionPrompt';

jest.mock('../../../context/ServicesContext', () => ({
  useServices: () => ({ clock: { now: () => new Date(0) } }),
}));
jest.mock('../useShowSeriesOnDetail', () => ({
  useShowSeriesOnDetail: () => jest.fn(),
}));

const SERIES = {
  crossingId: 'hu-rs-roszke',
  direction: 'BtoA',
  vehicle: 'car',
};

test('on iOS the action waits until the sheet is dismissed', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const action = jest.fn();
  const { result } = renderHook(() => useDirectionPrompt(SERIES));

  act(() => result.current.runWithDirection(action));
  act(() => result.current.chooseDirection('AtoB'));
  expect(action).not.toHaveBeenCalled();

  act(() => result.current.handleDismissal());
  expect(action.mock.calls).toEqual([[{ ...SERIES, direction: 'AtoB' }]]);
});
