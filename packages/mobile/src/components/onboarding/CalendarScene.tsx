// The second slide's illustration: a roadside calendar with a stay marked on
// it, a passport and a suitcase.

import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../../theme/illustrationColors';
import {
  Cloud,
  FarHills,
  NearHills,
  Road,
  SceneCanvas,
  Sun,
  Tree,
} from './sceneParts';

const DAY_SPACING = 23;
const DAY_INDICES = Array.from({ length: 28 }, (_, index) => index);
const ENTRY_DAY_INDEX = 9;
const EXIT_DAY_INDEX = 18;

export function CalendarScene(): ReactElement {
  return (
    <SceneCanvas>
      <Sun x={312} y={88} scale={0.8} />
      <Cloud x={10} y={34} />
      <Cloud x={336} y={22} scale={0.7} />
      <FarHills />
      <NearHills />
      <Road />
      <Tree x={24} y={200} scale={0.75} />
      <Tree x={50} y={200} />
      <Tree x={370} y={200} scale={0.8} />
      <Calendar />
      <Passport />
      <Suitcase />
    </SceneCanvas>
  );
}

function Calendar(): ReactElement {
  const { white, navy, blue, amber, shade, lightBlue } =
    useIllustrationColors();
  return (
    <G transform="translate(82 26)">
      <Path d="M36 140v44M146 140v44" stroke={navy} strokeWidth={8} />
      <Rect width={182} height={148} rx={16} fill={white} />
      <Path d="M0 36V16Q0 0 16 0H166Q182 0 182 16V36Z" fill={blue} />
      <Path
        d="M40-6v16M142-6v16"
        stroke={amber}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M68 20h46"
        stroke={lightBlue}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <G transform="translate(22 57)">
        <Path
          d="M46 23h92M0 46h92"
          stroke={shade}
          strokeWidth={19}
          strokeLinecap="round"
        />
        {DAY_INDICES.map(index => (
          <Circle
            key={index}
            cx={(index % 7) * DAY_SPACING}
            cy={Math.floor(index / 7) * DAY_SPACING}
            r={index === ENTRY_DAY_INDEX || index === EXIT_DAY_INDEX ? 10.5 : 4}
            fill={
              index >= ENTRY_DAY_INDEX && index <= EXIT_DAY_INDEX ? blue : shade
            }
          />
        ))}
        <Path
          d="M41 23h10m-4-4 4 4-4 4M87 46l3.5 3.5 6.5-7"
          fill="none"
          stroke={white}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </G>
  );
}

function Passport(): ReactElement {
  const { red, amber, white, shadow } = useIllustrationColors();
  return (
    <G>
      <Rect x={238} y={244} width={98} height={7} rx={3.5} fill={shadow} />
      <G transform="translate(258 128) rotate(7)">
        <Rect x={6} y={3} width={78} height={104} rx={8} fill={white} />
        <Rect width={79} height={110} rx={8} fill={red} />
        <G fill="none" stroke={amber} strokeLinecap="round">
          <Circle cx={40} cy={45} r={20} strokeWidth={2.5} />
          <Ellipse cx={40} cy={45} rx={9} ry={20} strokeWidth={2} />
          <Path d="M22 38h36M22 52h36" strokeWidth={2} />
          <Path d="M20 82h40M29 93h22" strokeWidth={4} />
        </G>
      </G>
    </G>
  );
}

function Suitcase(): ReactElement {
  const { amber, navy, white, blue, shade, shadow } = useIllustrationColors();
  return (
    <G transform="translate(142 198)">
      <Rect x={-6} y={46} width={84} height={7} rx={3.5} fill={shadow} />
      <Rect
        x={24}
        y={-9}
        width={24}
        height={18}
        rx={5}
        fill="none"
        stroke={shade}
        strokeWidth={4}
      />
      <Rect width={72} height={49} rx={9} fill={amber} />
      <Path d="M14 0v49M58 0v49" stroke={navy} strokeWidth={5} />
      <Circle cx={31} cy={19} r={7} fill={white} />
      <Rect x={33} y={29} width={15} height={10} rx={3} fill={blue} />
    </G>
  );
}
