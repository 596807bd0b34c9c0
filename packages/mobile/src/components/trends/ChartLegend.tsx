// The key to a chart's marks.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Row';

export interface LegendItem {
  label: string;
  shape: 'bar' | 'outline' | 'block' | 'smallBlock' | 'ring' | 'dot' | 'line';
  color: string;
  isHidden?: boolean;
}

export function LegendSwatch({
  shape,
  color,
}: Pick<LegendItem, 'shape' | 'color'>): ReactElement {
  const isHollow = shape === 'ring' || shape === 'outline';
  return (
    <View
      style={[
        styles[shape],
        isHollow ? { borderColor: color } : { backgroundColor: color },
      ]}
    />
  );
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <Row aria-hidden wraps justify="center" style={styles.legend}>
      {items
        .filter(item => !item.isHidden)
        .map(({ label, shape, color }) => (
          <Row key={label} gap="xs">
            <LegendSwatch shape={shape} color={color} />
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  bar: { width: 6, height: 13, borderRadius: 3 },
  outline: { width: 6, height: 13, borderRadius: 3, borderWidth: 1 },
  block: { width: 11, height: 13, borderRadius: 4 },
  smallBlock: { width: 6, height: 7, borderRadius: 2 },
  ring: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.25 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  line: { width: 12, height: 2.5, borderRadius: 2 },
});
