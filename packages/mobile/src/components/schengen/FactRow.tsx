// A label with its value at the right.

import type { ReactElement } from 'react';

import { AppText, Row } from '..';

interface FactRowProps {
  label: string;
  value: string;
}

export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <Row accessible justify="space-between" wraps>
      <AppText variant="control" color="secondary">
        {label}
      </AppText>
      <AppText variant="control" weight="bold">
        {value}
      </AppText>
    </Row>
  );
}
