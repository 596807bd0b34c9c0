// A tile with one figure and one label. Tiles in a Row share its width.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Tile } from './Card';
import { Figure } from './Figure';

interface FigureTileProps {
  label: string;
  /** Text, a number, or an element such as `WaitFigure`. */
  value: string | number | ReactElement;
  unit?: string;
  align?: 'left' | 'center';
}

export function FigureTile({
  label,
  value,
  unit,
  align = 'center',
}: FigureTileProps): ReactElement {
  return (
    <Tile style={[styles.tile, align === 'center' && styles.centered]}>
      {typeof value === 'object' ? (
        value
      ) : (
        <Figure value={value} unit={unit} align={align} />
      )}
      <AppText variant="meta" color="secondary" align={align}>
        {label}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch' },
  centered: { alignItems: 'center' },
});
