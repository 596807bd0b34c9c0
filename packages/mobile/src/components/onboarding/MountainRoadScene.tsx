// The third slide's illustration: a car between a speed limit sign and a fuel
// pump, below mountains.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../theme';
import { useIllustrationColors } from '../../theme/illustrationColors';
import {
  Car,
  Cloud,
  NearHills,
  Road,
  SceneCanvas,
  Sun,
  Tree,
} from './sceneParts';

export function MountainRoadScene(): ReactElement {
  return (
    <SceneCanvas>
      <Sun x={247} y={82} scale={0.76} />
      <Cloud x={40} y={16} scale={0.9} />
      <Cloud x={334} y={14} scale={0.7} />
      <Mountains />
      <NearHills />
      <Road />
      <Tree x={14} y={200} scale={0.7} />
      <Tree x={278} y={200} scale={0.8} />
      <SpeedSign />
      <FuelPump />
      <Car x={96} y={254} />
    </SceneCanvas>
  );
}

function Mountains(): ReactElement {
  const { farHill, white } = useIllustrationColors();
  return (
    <G>
      <Path
        d="M-900 150-520 60-380 140-240 50-120 130-20 70 66 126 166 26 250 112 316 54 410 136 520 60 640 140 780 50 1290 150V310H-900Z"
        fill={farHill}
      />
      <Path
        d="M166 26l33 34-17-5-12 13-13-13-23 3ZM316 54l27 23.5-15-3-10 10-9-10-18 1.5Z"
        fill={white}
      />
    </G>
  );
}

function SpeedSign(): ReactElement {
  const { navy, white, red } = useIllustrationColors();
  return (
    <G transform="translate(56 112)">
      <Rect x={-3} width={6} height={98} rx={3} fill={navy} />
      <Circle r={34} fill={white} />
      <Circle r={28} fill="none" stroke={red} strokeWidth={8} />
      <Text
        y={9}
        textAnchor="middle"
        fontFamily={fontFamilies.bold}
        fontSize={25}
        fill={navy}
      >
        90
      </Text>
    </G>
  );
}

function FuelPump(): ReactElement {
  const { navy, white, blue, lightBlue, amber, shade } =
    useIllustrationColors();
  return (
    <G transform="translate(304 120)">
      <Path
        d="M52 52h4q6 0 6 6v14a7 7 0 0 0 14 0V34"
        fill="none"
        stroke={navy}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M76 38V26L65 14"
        fill="none"
        stroke={amber}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M0 96V10Q0 0 10 0H44Q54 0 54 10V96Z" fill={white} />
      <Rect x={8} y={10} width={38} height={27} rx={5} fill={blue} />
      <Path
        d="M16 19h22M16 28h13"
        stroke={lightBlue}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M27 48q11 14 11 21a11 11 0 0 1-22 0q0-7 11-21Z" fill={amber} />
      <Rect x={-6} y={92} width={66} height={8} rx={4} fill={shade} />
    </G>
  );
}
