// The first slide's illustration: a car passes a raised barrier.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../../theme/illustrationColors';
import {
  Car,
  Cloud,
  FarHills,
  NearHills,
  Road,
  SceneCanvas,
  Sun,
  Tree,
} from './sceneParts';

export function BorderScene(): ReactElement {
  return (
    <SceneCanvas>
      <Sun x={112} y={101} />
      <Cloud x={14} y={25} scale={0.8} />
      <Cloud x={322} y={42} />
      <FarHills />
      <NearHills />
      <Road />
      <Tree x={22} y={200} />
      <Tree x={46} y={200} scale={0.7} />
      <Booth />
      <Barrier />
      <Car x={62} y={252} />
    </SceneCanvas>
  );
}

function Booth(): ReactElement {
  const { white, shade, navy, blue, lightBlue } = useIllustrationColors();
  return (
    <G>
      <Rect x={315} y={132} width={62} height={84} rx={3} fill={white} />
      <Rect x={361} y={132} width={16} height={84} fill={shade} />
      <Rect x={306} y={121} width={80} height={14} rx={5} fill={navy} />
      <Rect x={323} y={147} width={30} height={28} rx={5} fill={blue} />
      <Path
        d="M329 169l14-16"
        stroke={lightBlue}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function Barrier(): ReactElement {
  const { white, navy, amber, blue, shade } = useIllustrationColors();
  return (
    <G transform="translate(285 195)">
      <G transform="rotate(-109)">
        <Rect y={-8.5} width={174} height={17} rx={8.5} fill={white} />
        <Path
          d="M34-8.5h16l-8 17h-16zM69-8.5h16l-8 17h-16zM104-8.5h16l-8 17h-16zM139-8.5h16l-8 17h-16z"
          fill={amber}
        />
        <Rect
          y={-8.5}
          width={174}
          height={17}
          rx={8.5}
          fill="none"
          stroke={navy}
          strokeWidth={1.8}
        />
      </G>
      <Path
        d="M-15 0a15 15 0 0 1 30 0v44h-30z"
        fill={white}
        stroke={navy}
        strokeWidth={1.8}
      />
      <Circle r={7} fill={blue} />
      <Rect x={-20} y={42} width={40} height={8} rx={4} fill={shade} />
    </G>
  );
}
