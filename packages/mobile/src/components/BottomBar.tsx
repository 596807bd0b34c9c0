// Wraps a footer or the tab bar, and keeps toasts above it while its screen is
// focused.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BarTextProvider } from './AppText';
import { ToastOffsetContext } from './ToastProvider';

export function BottomBar(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  const setToastOffset = useContext(ToastOffsetContext);
  const [height, setHeight] = useState(0);

  // Heights add up, because a screen inside a tab can have a footer too.
  useFocusEffect(
    useCallback(() => {
      setToastOffset(offset => offset + height);
      return () => setToastOffset(offset => offset - height);
    }, [height, setToastOffset])
  );

  return (
    <BarTextProvider>
      <View
        {...props}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      />
    </BarTextProvider>
  );
}
