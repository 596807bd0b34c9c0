// Draws the sample reviews' pictures: a queue in front of a border canopy.

import sharp from 'sharp';

const PALETTES = {
  day: {
    skyTop: '#8EC1F5',
    skyBottom: '#E3F1FD',
    sun: '#FFF6D6',
    hills: '#A9C9A4',
    grass: '#8DB580',
    road: '#5D6169',
    canopy: '#F7F8FA',
  },
  dusk: {
    skyTop: '#5E6CB3',
    skyBottom: '#FBC391',
    sun: '#FFE2B0',
    hills: '#8A7C9C',
    grass: '#667A63',
    road: '#494A56',
    canopy: '#EFE3DE',
  },
  night: {
    skyTop: '#0B1430',
    skyBottom: '#283B6B',
    sun: '#E8ECF8',
    hills: '#1B2A47',
    grass: '#1C3030',
    road: '#2A2D36',
    canopy: '#B8C2D6',
  },
};
const CAR_COLORS = [
  '#F4F5F7',
  '#C8423B',
  '#2F5FA8',
  '#B9BEC7',
  '#E3B23C',
  '#3A3F48',
  '#F4F5F7',
];
const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON_Y = 470;
/** The road's edges converge at this height, behind the canopy. */
const VANISHING_Y = 290;
const LANE_OFFSETS = [-1, 0, 1];
const CAR_ROW_YS = [525, 575, 645, 740, 880];

export interface QueueScene {
  light: keyof typeof PALETTES;
  /** The number of cars in each of the three lanes, up to 5. 0 closes the lane. */
  carCounts: [number, number, number];
}

/** Returns the x of a point `laneOffset` lane widths from the road's centre. */
function projectX(laneOffset: number, y: number): number {
  return WIDTH / 2 + laneOffset * (y - VANISHING_Y) * 0.68;
}

function drawCar(laneOffset: number, y: number, color: string): string {
  return `<g transform="translate(${projectX(laneOffset, y)} ${y}) scale(${(y - VANISHING_Y) / 230})">
    <ellipse rx="58" ry="7" fill="#000" opacity=".28"/>
    <path d="M-46-16h20v16h-20zM26-16h20v16H26z" fill="#17181C"/>
    <path d="M-43-44l11-28q2-5 8-5h48q6 0 8 5l11 28z" fill="${color}"/>
    <rect x="-51" y="-48" width="102" height="38" rx="10" fill="${color}"/>
    <path d="M-35-48l8-22h54l8 22z" fill="#26303F"/>
    <path d="M-46-38h20v8h-20zM26-38h20v8H26z" fill="#FF5147"/>
    <rect x="-46" y="-19" width="92" height="6" rx="3" fill="#000" opacity=".2"/>
  </g>`;
}

function drawCars({ carCounts }: QueueScene): string {
  return CAR_ROW_YS.flatMap((y, rowIndex) =>
    LANE_OFFSETS.map((laneOffset, laneIndex) => {
      const carCount = carCounts[laneIndex]!;
      const color =
        CAR_COLORS[
          (rowIndex * 3 + laneIndex * 2 + carCount) % CAR_COLORS.length
        ]!;
      return rowIndex < carCount ? drawCar(laneOffset, y, color) : '';
    })
  ).join('');
}

function drawCanopy({ light, carCounts }: QueueScene): string {
  const pillars = [-1.5, -0.5, 0.5, 1.5].map(
    offset =>
      `<rect x="${projectX(offset, 490) - 8}" y="340" width="16" height="150"/>`
  );
  const signals = LANE_OFFSETS.map(
    (offset, laneIndex) =>
      `<circle cx="${projectX(offset, 490)}" cy="322" r="12" stroke="#26303F" stroke-width="6" fill="${carCounts[laneIndex] ? '#4CD964' : '#FF5147'}"/>`
  );
  return `<g fill="${PALETTES[light].canopy}">${pillars.join('')}<rect x="330" y="292" width="540" height="60" rx="10"/></g>
    <rect x="330" y="346" width="540" height="10" fill="#0761E0"/>${signals.join('')}`;
}

export function renderQueuePicture(scene: QueueScene): Promise<Buffer> {
  const { skyTop, skyBottom, sun, hills, grass, road } = PALETTES[scene.light];
  const laneLines = [-0.5, 0.5].map(
    offset =>
      `M${projectX(offset, HORIZON_Y)} ${HORIZON_Y}L${projectX(offset, HEIGHT)} ${HEIGHT}`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient>
    <rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    <circle cx="930" cy="150" r="52" fill="${sun}"/>
    <path d="M0 410q170-90 380 0t430-10 390 10v70H0z" fill="${hills}"/>
    <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT}" fill="${grass}"/>
    <path d="M${projectX(-1.6, HORIZON_Y)} ${HORIZON_Y}H${projectX(1.6, HORIZON_Y)}L${projectX(1.6, HEIGHT)} ${HEIGHT}H${projectX(-1.6, HEIGHT)}z" fill="${road}"/>
    <path d="${laneLines.join('')}" stroke="#FFF" stroke-width="7" stroke-dasharray="46 34" opacity=".8"/>
    ${drawCanopy(scene)}${drawCars(scene)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
