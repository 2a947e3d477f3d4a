/** SVG path data on a 180 by 144 canvas, listed from the back layer to the front. */
interface IllustrationPaths {
  /** Filled with the surface color. */
  card: string;
  /** Grey strokes on card. */
  details: string;
  /** Filled with the primary color. */
  emblem: string;
  /** White strokes on emblem. */
  symbol: string;
}

function buildRect(x: number, y: number, width: number, height: number, radius = 14): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

function buildCircle(centerX: number, centerY: number, radius: number): string {
  return buildRect(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}

/** A stroke wider than the circle leaves a hole at the center, which the short line covers. */
function buildDot(centerX: number, centerY: number, radius = 2): string {
  return `${buildCircle(centerX, centerY, radius)}M${centerX} ${centerY}h0.1`;
}

function buildDotGrid(columnOffsets: number[], rowOffsets: number[]): string {
  return rowOffsets.flatMap(y => columnOffsets.map(x => buildDot(x, y))).join('');
}

const ROUND_EMBLEM = buildCircle(132, 98, 30);
const LIST_CARD = {
  card: buildRect(16, 26, 112, 76),
  details: `${buildDotGrid([36], [46, 64, 82])}M52 46h56M52 64h40M52 82h28`,
};
const TEXT_CARD = {card: buildRect(16, 30, 112, 62), details: 'M35 52h72M35 70h42'};

export const ILLUSTRATION_PATHS = {
  calls: {
    ...LIST_CARD,
    emblem: ROUND_EMBLEM,
    symbol:
      'M122 85h5l3 7-4 3a18 18 0 0 0 9 9l3-4 7 3v5a3 3 0 0 1-3 3a24 24 0 0 1-23-23a3 3 0 0 1 3-3z',
  },
  queue: {
    card: buildRect(28, 22, 104, 32) + buildRect(14, 62, 104, 32),
    details: `${buildDotGrid([46], [38])}M62 38h50${buildDotGrid([32], [78])}M48 78h38`,
    emblem: ROUND_EMBLEM,
    symbol: 'M119 99l9 9 17-19',
  },
  messages: {
    card: `${buildRect(12, 24, 110, 46)}M28 66h20l-20 16z`,
    details: 'M31 40h70M31 54h42',
    emblem: `${buildRect(78, 78, 90, 40)}M134 114h20v16z`,
    symbol: buildDotGrid([107, 123, 139], [98]),
  },
  campaigns: {
    card: buildRect(12, 28, 112, 46),
    details: 'M31 45h70M31 58h42',
    emblem: buildRect(64, 82, 108, 40),
    symbol: 'M82 104q10-17 20-3t22 1t30 0',
  },
  contacts: {
    card: buildRect(14, 28, 118, 70),
    details: `${buildCircle(45, 53, 7)}M31 80a14 11 0 0 1 28 0M76 50h38M76 66h22`,
    emblem: ROUND_EMBLEM,
    symbol: 'M132 86v24M120 98h24',
  },
  numbers: {
    card: buildRect(36, 14, 76, 108),
    details: `${buildDotGrid([55, 74, 93], [38, 58, 78])}${buildDotGrid([74], [98])}`,
    emblem: ROUND_EMBLEM,
    symbol: 'M129 85l-4 26M140 85l-4 26M121 93h24M119 103h24',
  },
  menu: {
    card: buildRect(46, 14, 88, 36) + buildRect(20, 86, 60, 40),
    details: 'M66 32h48M90 53v15M50 83v-5q0-10 10-10h60q10 0 10 10v8M39 106h22',
    emblem: buildRect(100, 86, 60, 40),
    symbol: 'M125 101l7-5v20',
  },
  chart: {
    card: buildRect(16, 22, 112, 84),
    details: 'M37 88v-16M54 88v-34M71 88v-24M88 88v-46M105 88v-34',
    emblem: ROUND_EMBLEM,
    symbol: 'M117 106l10-10 7 6 12-13M137 89h9v9',
  },
  team: {
    card: buildCircle(44, 84, 30) + buildCircle(94, 40, 28),
    details: `${buildCircle(44, 75, 6)}M32 99a12 9 0 0 1 24 0${buildCircle(94, 31, 6)}M83 54a11 8 0 0 1 22 0`,
    emblem: ROUND_EMBLEM,
    symbol: `${buildCircle(132, 90, 7)}M119 112a13 9 0 0 1 26 0`,
  },
  search: {...LIST_CARD, emblem: ROUND_EMBLEM, symbol: `${buildCircle(129, 95, 10)}M137 103l8 8`},
  integrations: {
    card: buildRect(24, 20, 46, 46) + buildRect(78, 20, 46, 46) + buildRect(24, 74, 46, 46),
    details: `${buildCircle(47, 43, 8)}M92 37h18M92 49h10M38 104l9-15 9 15z`,
    emblem: buildRect(92, 74, 56, 56, 16),
    symbol: 'M114 87v8M126 87v8M109 96h22v4a11 11 0 0 1-22 0zM120 111v7',
  },
  voicemail: {
    card: buildRect(12, 26, 116, 52),
    details: 'M31 48v8M44 41v22M57 46v12M70 39v26M83 47v10M96 43v18M109 49v6',
    emblem: buildRect(84, 84, 84, 44),
    symbol: `${buildCircle(112, 106, 8)}${buildCircle(140, 106, 8)}M112 114h28`,
  },
  alerts: {
    ...TEXT_CARD,
    emblem: ROUND_EMBLEM,
    symbol: 'M119 105h26l-4-6v-6a9 9 0 0 0-18 0v6zM130 112h4',
  },
  schedule: {
    card: buildRect(20, 24, 104, 86),
    details: `M46 18v14M98 18v14${buildDotGrid([42, 62, 82, 102], [52, 71])}${buildDotGrid([42, 62], [90])}`,
    emblem: ROUND_EMBLEM,
    symbol: `${buildCircle(132, 98, 15)}M132 90v9l6 3`,
  },
  file: {
    card: buildRect(34, 14, 84, 106),
    details: 'M53 38h46M53 56h46M53 74h34M53 92h22',
    emblem: ROUND_EMBLEM,
    symbol: 'M132 103v-18M124 92l8-8 8 8M120 111h24',
  },
  offline: {
    card: 'M40 98a25 25 0 0 1-3-49.8a35 35 0 0 1 67-3a26.5 26.5 0 0 1 2 52.8z',
    details: buildDotGrid([52, 70, 88], [68]),
    emblem: ROUND_EMBLEM,
    symbol: 'M122 88l20 20M142 88l-20 20',
  },
  error: {...TEXT_CARD, emblem: ROUND_EMBLEM, symbol: `M132 84v17${buildDot(132, 111, 0.6)}`},
  locked: {
    card: TEXT_CARD.card,
    details: buildDotGrid([39, 61, 83, 105], [58]),
    emblem: ROUND_EMBLEM,
    symbol: `${buildRect(120, 95, 24, 17, 4)}M125 95v-5a7 7 0 0 1 14 0v5`,
  },
} satisfies Record<string, IllustrationPaths>;
