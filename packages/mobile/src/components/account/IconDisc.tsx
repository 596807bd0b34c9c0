// An accent icon on a tinted disc.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '..';
import { createThemedStyles, radii } from '../../theme';

interface IconDiscProps {
  icon: LucideIcon;
}

export function IconDisc({ icon }: IconDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon icon={icon} size={26} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
