import { fireEvent, render, screen } from '@testing-library/react-native';

import { ChartSurface } from '../ChartSurface';

test('a screen reader steps through the values of an adjustable chart', () => {
  const onSelect = jest.fn();
  render(
    <ChartSurface
      label="Waits"
      valueCount={24}
      selectedIndex={7}
      onSelect={onSelect}
    />
  );

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onSelect).toHaveBeenCalledWith(8);
});
