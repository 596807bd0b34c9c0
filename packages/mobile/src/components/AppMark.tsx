// The app's icon, a raised barrier, as a rounded square.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { brandColors } from '../theme';

export function AppMark({ size = 40 }: { size?: number }): ReactElement {
  const { blue, lightBlue, amber, white } = brandColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={230} fill={blue} />
        <G transform="translate(31 47) scale(0.94)">
          <Rect
            x={498}
            y={792}
            width={158}
            height={56}
            rx={28}
            fill={lightBlue}
          />
          <Rect
            x={704}
            y={792}
            width={158}
            height={56}
            rx={28}
            fill={lightBlue}
          />
          <G transform="translate(306 626) rotate(-43)">
            <Rect y={-62} width={690} height={124} rx={62} fill={white} />
            <Path
              d="M196 -62h84l-48 124h-84zM364 -62h84l-48 124h-84zM532 -62h84l-48 124h-84z"
              fill={amber}
            />
          </G>
          <Path d="M202 626a104 104 0 0 1 208 0v190H202z" fill={white} />
          <Rect x={162} y={792} width={288} height={56} rx={28} fill={white} />
          <Circle cx={306} cy={626} r={46} fill={blue} />
        </G>
      </Svg>
    </View>
  );
}
