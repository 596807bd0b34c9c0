// A decorative Lucide icon in a token colour.

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
});
