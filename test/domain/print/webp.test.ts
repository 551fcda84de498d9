import sharp from 'sharp';

import {isOpaqueWebp} from '../../../app/domain/print/webp';

function createImage(alpha: number) {
  return sharp({
    create: {
      width: 8,
      height: 8,
      channels: 4,
      background: {r: 0, g: 0, b: 0, alpha},
    },
  });
}

async function toDataUri(image: sharp.Sharp): Promise<string> {
  return `data:image/webp;base64,${(await image.toBuffer()).toString('base64')}`;
}

test('a photo is opaque', async () => {
  expect(isOpaqueWebp(await toDataUri(createImage(1).webp()))).toBe(true);
});

test('a photo with a color profile is opaque', async () => {
  const image = createImage(1).withIccProfile('srgb').webp();

  expect(isOpaqueWebp(await toDataUri(image))).toBe(true);
});

test.each([false, true])(
  'a transparent drawing is not opaque (lossless: %s)',
  async lossless => {
    expect(isOpaqueWebp(await toDataUri(createImage(0).webp({lossless})))).toBe(
      false,
    );
  },
);

test('another format is not taken for an opaque WebP image', () => {
  expect(isOpaqueWebp('data:image/png;base64,AAAA')).toBe(false);
});
