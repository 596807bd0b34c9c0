// A block in the shape of content that is still loading.

import type { ReactElement } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { translate } from '../i18n';
import { radii, useColors } from '../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width,
  radius = 'tile',
  style,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[
        {
          height,
          width,
          borderRadius: radii[radius],
          backgroundColor: colors.fill,
        },
        style,
      ]}
    />
  );
}
