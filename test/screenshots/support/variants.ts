import type {Preferences} from '../../../app/domain/preferences';

export interface Variant {
  name: string;
  /** Variants with the same `sheetName` share contact sheets. */
  sheetName: string;
  viewport: {width: number; height: number};
  safeAreaInsets: {
    top?: number;
    bottom?: number;
    left?: number;
    right?: number;
  };
  preferences?: Partial<Preferences>;
}

const phone: Variant = {
  name: 'phone',
  sheetName: 'phone',
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 47, bottom: 34},
};

const createThemeVariant = (
  name: string,
  preferences: Partial<Preferences>,
): Variant => ({
  ...phone,
  name,
  sheetName: 'display',
  preferences,
});

const allVariants: Variant[] = [
  phone,
  createThemeVariant('dark', {theme: 'dark'}),
  createThemeVariant('contrast-light', {theme: 'light', highContrast: true}),
  createThemeVariant('contrast-dark', {theme: 'dark', highContrast: true}),
  {
    name: 'small',
    sheetName: 'display',
    viewport: {width: 320, height: 568},
    safeAreaInsets: {top: 20},
    preferences: {textSize: 'large'},
  },
  {
    name: 'landscape',
    sheetName: 'landscape',
    viewport: {width: 844, height: 390},
    safeAreaInsets: {left: 47, right: 47, bottom: 21},
  },
  {
    name: 'tablet',
    sheetName: 'tablet',
    viewport: {width: 820, height: 1180},
    safeAreaInsets: {top: 24, bottom: 20},
  },
];

function getVariant(name: string): Variant {
  const variant = allVariants.find(candidate => candidate.name === name);
  if (!variant) {
    const names = allVariants.map(candidate => candidate.name).join(', ');
    throw new Error(`VARIANTS contains "${name}"; expected any of ${names}.`);
  }
  return variant;
}

/** The variants of one capture, narrowed by the comma-separated VARIANTS variable. */
export function selectVariants(variants: 'all' | 'phone'): Variant[] {
  const requestedVariants =
    process.env.VARIANTS?.split(',').map(getVariant) ?? allVariants;
  return requestedVariants.filter(
    variant => variants === 'all' || variant === phone,
  );
}
