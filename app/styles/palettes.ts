export interface Palette {
  page: string;
  card: string;
  /** The background of a selected or highlighted element. */
  tint: string;
  fill: string;
  onFill: string;
  text: string;
  secondaryText: string;
  accent: string;
  outline: string;
  divider: string;
  danger: string;
  success: string;
  /** Text and icons on a `danger` or `success` background. */
  onStatus: string;
}

export const palettes = {
  light: {
    page: '#f8f9fa',
    card: '#ffffff',
    tint: '#e7f5ff',
    fill: '#0077b6',
    onFill: '#ffffff',
    text: '#212529',
    secondaryText: '#495057',
    accent: '#0070ac',
    outline: '#7e8d9d',
    divider: '#dee2e6',
    danger: '#d32535',
    success: '#177d4e',
    onStatus: '#ffffff',
  },
  dark: {
    page: '#011b2a',
    card: '#023047',
    tint: '#003f5c',
    fill: '#0077b6',
    onFill: '#ffffff',
    text: '#f8f9fa',
    secondaryText: '#adb5bd',
    accent: '#22b3ff',
    outline: '#7a8793',
    divider: '#1d4a63',
    danger: '#eb8a93',
    success: '#23bd75',
    onStatus: '#011b2a',
  },
  highContrastLight: {
    page: '#ffffff',
    card: '#ffffff',
    tint: '#e5e5ff',
    fill: '#0000ff',
    onFill: '#ffffff',
    text: '#000000',
    secondaryText: '#333333',
    accent: '#0000aa',
    outline: '#000000',
    divider: '#000000',
    danger: '#9c0000',
    success: '#105636',
    onStatus: '#ffffff',
  },
  highContrastDark: {
    page: '#000000',
    card: '#000000',
    tint: '#003333',
    fill: '#00ffff',
    onFill: '#000000',
    text: '#ffff00',
    secondaryText: '#00ffff',
    accent: '#00ffff',
    outline: '#ffffff',
    divider: '#ffffff',
    danger: '#f0a6ad',
    success: '#27d383',
    onStatus: '#000000',
  },
} satisfies Record<string, Palette>;

/** Light in every theme, so that dark line art on a transparent background stays visible. */
export const pictureColors = {
  surface: '#ffffff',
  thumbnail: '#f1f4f7',
  selected: '#e7f5ff',
  /** Text and icons drawn over a picture surface. */
  foreground: '#495057',
};

/** Each area's strip color, and the light picture surface that goes with it. */
export const areaColors = {
  schedules: {strip: '#0077b6', surface: '#e8f3f9'},
  timer: {strip: '#e07a1f', surface: '#fcf1e7'},
  choices: {strip: '#2a9d8f', surface: '#ebf6f4'},
  stories: {strip: '#7b61c9', surface: '#f3f1fa'},
  academy: {strip: '#c9a227', surface: '#faf6e9'},
  library: {strip: '#d1577a', surface: '#fbf0f3'},
  videos: {strip: '#5c7c99', surface: '#f0f3f6'},
  speech: {strip: '#3a9d5d', surface: '#edf6f0'},
};

export type Area = keyof typeof areaColors;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';
