import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';

import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from './support/controls';
import {openPreview} from './support/openPreview';
import {
  createJpegFile,
  importPhotos,
  unreadablePhoto,
  type ChosenFile,
} from './support/photoFiles';
import {test} from './support/previewTest';

/** The corner colors of an upright test photo: top left, top right, bottom left, bottom right. */
const UPRIGHT_CORNERS = ['red', 'lime', 'blue', 'white'];

/** For each EXIF orientation, the indexes in UPRIGHT_CORNERS of the corners as the file stores them. */
const STORED_CORNER_INDEXES = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

const COLOR_NAMES: Record<string, string> = {
  '100': 'red',
  '010': 'lime',
  '001': 'blue',
  '111': 'white',
};

function drawQuadrants(colors: string[], width: number, height: number) {
  const rectangles = colors.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${rectangles.join('')}</svg>`,
    ),
  );
}

async function readCornerColors(bytes: Buffer) {
  const pixels = await sharp(bytes)
    .resize(2, 2, {fit: 'fill'})
    .removeAlpha()
    .raw()
    .toBuffer();
  const bits = Array.from(pixels, value => (value > 127 ? 1 : 0)).join('');
  return [0, 3, 6, 9].map(
    offset => COLOR_NAMES[bits.slice(offset, offset + 3)],
  );
}

/** The bytes of the stored file that the only visible own picture is drawn from. */
async function readShownFile(page: Page) {
  const image = page.locator('img[src^="blob:"]').filter({visible: true});
  const bytes = await image.evaluate(async ({src}: HTMLImageElement) =>
    Array.from(new Uint8Array(await (await fetch(src)).arrayBuffer())),
  );
  return Buffer.from(bytes);
}

async function readFullImage(page: Page, name: string) {
  await clickControl(page, name);
  await page.getByRole('heading', {name}).waitFor();
  const bytes = await readShownFile(page);
  await clickControl(page, 'Back');
  return bytes;
}

async function addToLibrary(page: Page, files: ChosenFile[], options = {}) {
  await openPreview(page, options);
  await clickControl(page, 'Library');
  await importPhotos(page, files);
  await clickControl(page, 'Not now');
}

test('a 12 MP photo is stored at 1600 px without its location', async ({
  page,
}) => {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '51/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '0/1 7/1 0/1',
  };
  const photo = await createJpegFile(
    'garden.jpg',
    drawQuadrants(UPRIGHT_CORNERS, 4032, 3024).withExif({IFD3: gpsTags}),
  );
  expect((await sharp(photo.buffer).metadata()).exif).toBeDefined();

  await addToLibrary(page, [photo]);

  const {width, height, exif, xmp} = await sharp(
    await readFullImage(page, 'Garden'),
  ).metadata();
  expect({width, height, exif, xmp}).toEqual({width: 1600, height: 1200});
});

test('the grid draws a thumbnail', async ({page}) => {
  await addToLibrary(page, [
    await createJpegFile(
      'garden.jpg',
      drawQuadrants(UPRIGHT_CORNERS, 2000, 1500),
    ),
  ]);

  expect((await sharp(await readShownFile(page)).metadata()).width).toBe(480);
});

test('photos with EXIF orientations 1 to 8 are stored upright', async ({
  page,
}) => {
  const photos = Object.entries(STORED_CORNER_INDEXES).map(
    ([key, cornerIndexes]) => {
      const orientation = Number(key);
      const [width, height] = orientation >= 5 ? [300, 400] : [400, 300];
      const colors = cornerIndexes.map(index => UPRIGHT_CORNERS[index]);
      return createJpegFile(
        `orientation ${orientation}.jpg`,
        drawQuadrants(colors, width, height).withMetadata({orientation}),
      );
    },
  );

  await addToLibrary(page, await Promise.all(photos));

  for (const orientation of Object.keys(STORED_CORNER_INDEXES)) {
    const bytes = await readFullImage(page, `Orientation ${orientation}`);
    expect(await readCornerColors(bytes), `orientation ${orientation}`).toEqual(
      UPRIGHT_CORNERS,
    );
    expect(await sharp(bytes).metadata()).toMatchObject({
      width: 400,
      height: 300,
    });
  }
});

test('Rotate turns a photo clockwise, also after a relaunch', async ({
  page,
}) => {
  await addToLibrary(page, [
    await createJpegFile(
      'garden.jpg',
      drawQuadrants(UPRIGHT_CORNERS, 400, 300),
    ),
  ]);
  await clickButtons(page, 'Garden', 'Rotate');
  await expect(
    page.locator('img[src^="blob:"]').filter({visible: true}).last(),
  ).toHaveJSProperty('naturalWidth', 300);

  await page.reload();
  await clickControl(page, 'Library');

  expect(await readCornerColors(await readFullImage(page, 'Garden'))).toEqual([
    'blue',
    'red',
    'white',
    'lime',
  ]);
});

test('two different photos both named image.jpg become two pictures', async ({
  page,
}) => {
  await openPreview(page);
  await clickControl(page, 'Library');
  const photos = ['red', 'blue'].map(color =>
    createJpegFile('image.jpg', drawQuadrants(Array(4).fill(color), 400, 300)),
  );

  await importPhotos(page, await Promise.all(photos));
  await fillField(page, 'Name of picture 1', 'First photo');
  await fillField(page, 'Name of picture 2', 'Second photo');
  await clickControl(page, 'Save');

  expect(
    await readCornerColors(await readFullImage(page, 'First photo')),
  ).toContain('red');
  expect(
    await readCornerColors(await readFullImage(page, 'Second photo')),
  ).toContain('blue');
});

test('a file that is not an image is refused', async ({page}) => {
  await openPreview(page);
  await clickControl(page, 'Library');

  await importPhotos(page, [unreadablePhoto]);

  await waitForText(page, '1 picture was not added');
});

test.describe('black line art on a transparent background', () => {
  async function createLineArt(): Promise<ChosenFile> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
      <circle cx="200" cy="200" r="150" fill="none" stroke="black" stroke-width="30"/></svg>`;
    return {
      name: 'outline.png',
      mimeType: 'image/png',
      buffer: await sharp(Buffer.from(svg)).png().toBuffer(),
    };
  }

  test('keeps its transparency', async ({page}) => {
    await addToLibrary(page, [await createLineArt()]);

    expect(
      (await sharp(await readFullImage(page, 'Outline')).stats()).isOpaque,
    ).toBe(false);
  });

  test('is dark on light in an exported PDF', async ({page, context}) => {
    await addToLibrary(page, [await createLineArt()]);
    await clickControl(page, 'Create', 'tab');
    await clickButtons(page, 'Story', 'Add pictures');
    await clickControl(page, 'Outline', 'checkbox');
    await clickControl(page, 'Add 1 picture');
    await fillField(page, 'Title', 'Circle');
    await clickButtons(page, 'Save', 'More options for Circle', 'Export');
    const request = await page.waitForFunction(
      () => window.previewLog.pdfRequests[0],
    );
    const printPage = await context.newPage();
    await printPage.setContent((await request.jsonValue()).html);

    const [{min, mean}] = (
      await sharp(await printPage.locator('img').screenshot()).stats()
    ).channels;

    expect(min).toBeLessThan(30);
    expect(mean).toBeGreaterThan(180);
  });

  for (const theme of ['light', 'dark']) {
    for (const highContrast of [false, true]) {
      test(`is dark on light in the ${theme} theme with highContrast ${highContrast}`, async ({
        page,
      }) => {
        await addToLibrary(page, [await createLineArt()], {
          preferences: {theme, highContrast},
        });
        const image = page
          .getByRole('button', {name: 'Outline'})
          .locator('img');
        await expect(image).toHaveJSProperty('naturalWidth', 400);

        const [{min, mean}] = (await sharp(await image.screenshot()).stats())
          .channels;

        expect(min).toBeLessThan(30);
        expect(mean).toBeGreaterThan(180);
      });
    }
  }
});
