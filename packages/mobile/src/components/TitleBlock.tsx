// A title above an optional subtitle, in a row, card or header.

import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface TitleBlockProps extends Pick<
  AppTextProps,
  'variant' | 'color' | 'role'
> {
  title: string;
  subtitle?: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function TitleBlock({
  title,
  subtitle,
  style,
  ...titleProps
}: TitleBlockProps): ReactElement {
  return (
    <View style={style}>
      <AppText variant="row" {...titleProps}>
        {title}
      </AppText>
      {typeof subtitle === 'string' ? (
        <AppText variant="meta" color="secondary">
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </View>
  );
}
