// The SVG shapes that the three illustrations share. A scene is 390 × 290
// units; the ground extends past both sides, so that it fills a wider frame.

import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '../../theme/illustrationColors';

interface Placement {
  x: number;
  y: number;
  scale?: number;
}

function buildTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function SceneCanvas({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 290"
      preserveAspectRatio="xMidYMax meet"
    >
      {children}
    </Svg>
  );
}

export function Sun(placement: Placement): ReactElement {
  const { sun, halo } = useIllustrationColors();
  return (
    <G transform={buildTransform(placement)}>
      <Circle r={100} fill={halo} />
      <Circle r={75} fill={halo} />
      <Circle r={50} fill={sun} />
    </G>
  );
}

export function Cloud(placement: Placement): ReactElement {
  const { cloud } = useIllustrationColors();
  return (
    <G transform={buildTransform(placement)} fill={cloud}>
      <Rect y={13} width={56} height={18} rx={9} />
      <Circle cx={25} cy={15} r={15} />
      <Circle cx={44} cy={19} r={12} />
    </G>
  );
}

export function FarHills(): ReactElement {
  const { farHill } = useIllustrationColors();
  return (
    <Path
      fill={farHill}
      d="M-900 120C-600 40-500 150-330 104S-110 150 0 110C45 76 100 120 145 116S205 86 245 89 330 130 390 108C520 60 600 140 720 104S1000 130 1290 100V310H-900Z"
    />
  );
}

export function NearHills(): ReactElement {
  const { nearHill } = useIllustrationColors();
  return (
    <Path
      fill={nearHill}
      d="M-900 160C-500 120-200 190 0 154C70 132 130 154 190 156S300 136 390 140C600 150 900 180 1290 140V310H-900Z"
    />
  );
}

export function Road(): ReactElement {
  const { verge, road, shade } = useIllustrationColors();
  return (
    <G>
      <Rect x={-900} y={200} width={2190} height={16} fill={verge} />
      <Rect x={-900} y={214} width={2190} height={100} fill={road} />
      <Line
        x1={-896}
        x2={1290}
        y1={274}
        y2={274}
        stroke={shade}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="37 37"
      />
    </G>
  );
}

export function Tree(placement: Placement): ReactElement {
  const { blue, foliage, navy } = useIllustrationColors();
  return (
    <G transform={buildTransform(placement)}>
      <Path d="M0-60C18-38 17-6 0-6S-18-38 0-60Z" fill={foliage} />
      <Path d="M0-60C18-38 17-6 0-6Z" fill={blue} />
      <Rect x={-1.5} y={-18} width={3} height={19} rx={1.5} fill={navy} />
    </G>
  );
}

/** The origin is on the ground, under the rear bumper. The car is 172 long. */
export function Car(placement: Placement): ReactElement {
  const colors = useIllustrationColors();
  return (
    <G transform={buildTransform(placement)}>
      <Path
        d="M-42-25h28M-30-14h18"
        stroke={colors.lightBlue}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={-2}
        y={-4}
        width={176}
        height={7}
        rx={3.5}
        fill={colors.shadow}
      />
      <Rect x={38} y={-101} width={46} height={17} rx={5} fill={colors.amber} />
      <Rect x={87} y={-96} width={22} height={12} rx={4} fill={colors.navy} />
      <Path
        d="M50-101v17M72-101v17M42-83v6M102-83v6"
        stroke={colors.navy}
        strokeWidth={4}
      />
      <Rect
        x={30}
        y={-85}
        width={84}
        height={3.5}
        rx={1.75}
        fill={colors.navy}
      />
      <Path
        d="M8-16Q0-16 0-24V-44Q0-50 3-55L14-72Q18-78 26-78H100Q108-78 114-72L136-51 158-47Q172-44 172-32V-24Q172-16 164-16Z"
        fill={colors.white}
      />
      <Path d="M0-28H172V-24Q172-16 164-16H8Q0-16 0-24Z" fill={colors.shade} />
      <Path
        d="M13-52 22-67Q24-70 28-70H43V-52ZM48-70H80V-52H48ZM85-70H100Q105-70 109-66L126-52H85Z"
        fill={colors.navy}
      />
      <Circle cx={98} cy={-61} r={5} fill={colors.lightBlue} />
      <Path d="M90-52q8-9 16 0Z" fill={colors.lightBlue} />
      <Path
        d="M50-43h8M87-43h8"
        stroke={colors.lightBlue}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect y={-46} width={6} height={11} rx={2} fill={colors.red} />
      <Rect
        x={159}
        y={-42}
        width={11}
        height={7}
        rx={3.5}
        fill={colors.amber}
      />
      {[36, 136].map(centerX => (
        <G key={centerX} transform={buildTransform({ x: centerX, y: -17 })}>
          <Circle r={20} fill={colors.road} />
          <Circle r={16} fill={colors.tyre} />
          <Circle r={8} fill={colors.shade} />
          <Circle r={3} fill={colors.navy} />
        </G>
      ))}
    </G>
  );
}
