// The sheet over the map. Lowered, it fits its header and preview; pulled up,
// it is the List.

import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createThemedStyles,
  getFloatingSurface,
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../theme';
import { BarTextProvider } from '..';

export type CrossingsView = 'map' | 'list';

const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface CrossingsSheetProps {
  view: CrossingsView;
  onViewChange: (view: CrossingsView) => void;
  /** Null without a map: the sheet then stays pulled up. */
  loweredHeight: number | null;
  raisedHeight: number;
  containerWidth: number;
  /** Reports the height that the handle, `header` and `preview` need. */
  onPreviewLayout: (height: number) => void;
  header: ReactNode;
  preview: ReactNode;
  list: ReactNode;
}

export function CrossingsSheet({
  view,
  onViewChange,
  loweredHeight,
  raisedHeight,
  containerWidth,
  onPreviewLayout,
  header,
  preview,
  list,
}: CrossingsSheetProps): ReactElement {
  const snapPoints = useMemo(
    () =>
      loweredHeight === null ? [raisedHeight] : [loweredHeight, raisedHeight],
    [loweredHeight, raisedHeight]
  );
  const raisedIndex = snapPoints.length - 1;
  const isRaised = view === 'list';

  // The sheet starts to move before the list's rows have rendered.
  const isListMounted = useDeferredValue(isRaised);

  // `snapToIndex` does nothing until the sheet is laid out, and until then
  // `animatedIndex` is -1. A hidden screen can have no height: every snap point
  // is then at position 0 and the sheet forgets its index. So the sheet is
  // snapped to `view` each time that it gains a position.
  const animatedIndex = useSharedValue(-1);
  const animatedPosition = useSharedValue(0);
  const [snapRequestCount, requestSnap] = useReducer(count => count + 1, 0);
  useAnimatedReaction(
    () => animatedIndex.get() > -1 && animatedPosition.get() > 0,
    (hasPosition, hadPosition) => {
      if (hasPosition && !hadPosition) scheduleOnRN(requestSnap);
    }
  );

  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    if (snapRequestCount > 0)
      sheetRef.current?.snapToIndex(isRaised ? raisedIndex : 0);
  }, [snapRequestCount, isRaised, raisedIndex]);

  function handleIndexChange(index: number, position: number): void {
    if (index > -1 && position > 0)
      onViewChange(index === raisedIndex ? 'list' : 'map');
  }

  return (
    <BottomSheet
      ref={sheetRef}
      animatedIndex={animatedIndex}
      animatedPosition={animatedPosition}
      snapPoints={snapPoints}
      onChange={handleIndexChange}
      // A snap whose point has moved meanwhile ends at index -1, as if closed.
      onClose={requestSnap}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      style={{
        marginHorizontal: Math.max(0, (containerWidth - MAX_CONTENT_WIDTH) / 2),
      }}
    >
      <View
        onLayout={({ nativeEvent }) => {
          if (!isRaised && nativeEvent.layout.height > 0)
            onPreviewLayout(HANDLE_HEIGHT + nativeEvent.layout.height);
        }}
      >
        <BarTextProvider>{header}</BarTextProvider>
        {!isRaised && preview}
      </View>
      {isListMounted && list}
    </BottomSheet>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(colors => ({
  handleArea: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.handle,
  },
  background: {
    ...getFloatingSurface(colors),
    marginHorizontal: -1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
