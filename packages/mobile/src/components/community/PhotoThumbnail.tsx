// A square photo over a placeholder, which shows while it loads or if it cannot.

import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Icon } from '../Icon';

export const THUMBNAIL_SIZE = 62;

interface PhotoThumbnailProps {
  uri: string;
  size?: number;
}

export function PhotoThumbnail({
  uri,
  size = THUMBNAIL_SIZE,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon icon={ImageIcon} color="fieldBorder" />
      <Image
        source={{ uri }}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
