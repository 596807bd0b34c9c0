import { act, render, screen } from '@testing-library/react-native';

import { ColorSchemeProvider } from '../../../theme';
import { CrossingsSheet } from '../CrossingsSheet';

const mockSnapToIndex = jest.fn();
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function BottomSheet({ ref, onChange, onClose }) {
    useImperativeHandle(ref, () => ({ snapToIndex: mockSnapToIndex }));
    return <View testID="sheet" onChange={onChange} onClose={onClose} />;
  };
});

test('a sheet that stops between its snap points returns to its view', () => {
  const onViewChange = jest.fn();
  render(
    <ColorSchemeProvider scheme="light">
      <CrossingsSheet
        view="list"
        onViewChange={onViewChange}
        loweredHeight={240}
        raisedHeight={700}
        containerWidth={390}
      />
    </ColorSchemeProvider>
  );
  const { onChange, onClose } = screen.getByTestId('sheet').props;

  act(() => {
    onChange(-1, 500);
    onClose();
  });

  expect(mockSnapToIndex.mock.calls).toEqual([[1]]);
  expect(onViewChange).not.toHaveBeenCalled();
});
