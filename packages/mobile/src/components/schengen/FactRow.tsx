// A label with its value at the right.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '..';

interface FactRowProps {
  label: string;
  value: string;
}

export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <Row accessible justify="space-between" wraps>
      <AppText variant="control" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="control" weight="bold">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexBasis: '55%' } });
