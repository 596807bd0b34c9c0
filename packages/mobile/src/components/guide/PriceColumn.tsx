// A row's price above its note, aligned with the edge where the row puts it.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../theme';

export function PriceColumn({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const alignItems = useHasLargeText() ? 'flex-start' : 'flex-end';
  return <View style={{ alignItems }}>{children}</View>;
}
