// Makes a chart one surface to tap or drag. A screen reader meets it as a
// slider that reads out the selected value.

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampIndex } from '../../helpers/trends/chartScales';

/** A drag must move this far sideways, so that the page still scrolls. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartSelection {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

interface TouchPoint {
  x: number;
  y: number;
}

interface ChartSurfaceProps extends ChartSelection {
  label: string;
  valueText: string;
  valueCount: number;
  height: number;
  getIndexAt: (point: TouchPoint, width: number) => number;
  renderChart: (width: number) => ReactNode;
}

export function ChartSurface({
  label,
  valueText,
  valueCount,
  height,
  selectedIndex,
  onSelect,
  getIndexAt,
  renderChart,
}: ChartSurfaceProps): ReactElement {
  const [width, setWidth] = useState(0);
  const selectIndex = (index: number): void =>
    onSelect(clampIndex(index, valueCount));
  const selectPoint = (point: TouchPoint): void =>
    selectIndex(getIndexAt(point, width));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectPoint)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` does not give iOS the trait that VoiceOver adjusts.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={valueCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        <View aria-hidden style={styles.drawing}>
          {width > 0 && renderChart(width)}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
