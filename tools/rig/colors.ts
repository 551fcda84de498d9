export const COLORS = {
  red: '#ef5350',
  orange: '#ff9238',
  yellow: '#ffc93c',
  green: '#5fbf5a',
  darkGreen: '#2f8f63',
  teal: '#26b5a8',
  blue: '#3399e6',
  lightBlue: '#a5dcf9',
  water: '#5cc4f5',
  denim: '#4470b4',
  navy: '#3b4a78',
  purple: '#9674dc',
  pink: '#f783ac',
  wood: '#e6ad68',
  brown: '#a9703f',
  cream: '#fff0cf',
  /** A white object. Its blue tint gives it a visible shadow and outline. */
  porcelain: '#f5faff',
  white: '#ffffff',
  steel: '#b4c3d1',
  gray: '#7e8d9d',
  charcoal: '#414b5a',
  ink: '#2b1d1a',
} as const;

export const SKIN_TONES = {
  light: '#fcd9bd',
  mediumLight: '#f2c197',
  medium: '#d9a070',
  mediumDark: '#b87a4e',
  dark: '#95603f',
} as const;

export const HAIR_COLORS = {
  black: '#33282c',
  darkBrown: '#54362a',
  brown: '#8a5230',
  red: '#d8682f',
  blond: '#efbb4f',
  gray: '#cfd3da',
} as const;

function mapChannels(
  color: string,
  convert: (channel: number, index: number) => number,
): string {
  const channels = [1, 3, 5].map(
    start => parseInt(color.slice(start, start + 2), 16) / 255,
  );
  const digits = channels.map((channel, index) =>
    Math.round(convert(channel, index) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

/** Blue fades least, so that shadows are cool rather than muddy. */
const CHANNEL_FADE = [0.62, 0.62, 0.54];

/** Darkens a `#rrggbb` color by `amount` (0 to 1) and raises its saturation. */
export function darkenColor(color: string, amount: number): string {
  return mapChannels(
    color,
    (channel, index) =>
      channel ** (1 + amount * 1.4) * (1 - amount * CHANNEL_FADE[index]),
  );
}

/** Mixes a `#rrggbb` color with white by `amount` (0 to 1). */
export function lightenColor(color: string, amount: number): string {
  return mapChannels(color, channel => channel + (1 - channel) * amount);
}

export function getShadowColor(color: string): string {
  return darkenColor(color, 0.13);
}

/** Darker than a derived tone, so that a white object stays visible on a white page. */
const PORCELAIN_OUTLINE_COLOR = '#7890ac';

export function getOutlineColor(color: string): string {
  return color === COLORS.porcelain
    ? PORCELAIN_OUTLINE_COLOR
    : darkenColor(color, 0.42);
}
