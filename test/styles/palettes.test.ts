import {palettes} from '../../app/styles/palettes';

/** Relative luminance, as WCAG 2 defines it. */
function measureLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(
    color => measureLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

const textPairs = [
  ...['text', 'secondaryText', 'accent', 'danger', 'success'].flatMap(
    foreground =>
      ['page', 'card', 'tint'].map(background => [foreground, background]),
  ),
  ['onFill', 'fill'],
  ['onStatus', 'danger'],
  ['onStatus', 'success'],
];

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(textPairs)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        measureContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['page', 'card'])(
    'an outline on %s has a contrast of at least 3',
    background => {
      expect(
        measureContrast(palette.outline, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
