// Equal columns that stack under large text. Each child needs `flex: 1`.

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useHasLargeText } from '../theme';
import { Row } from './Row';

export function Columns({ children }: { children: ReactNode }): ReactElement {
  if (!useHasLargeText()) return <Row align="stretch">{children}</Row>;
  return (
    <View style={styles.stack}>
      {Children.map(children, child => child && <Row>{child}</Row>)}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
