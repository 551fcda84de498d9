import {act, screen, waitFor} from '@testing-library/react-native';

import {openRepositories} from '../../app/database/repositories';
import {PAPER_SIZES} from '../../app/domain/print/paper';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {seedItem} from '../support/seedRecords';

const AREA_NAMES = {schedule: 'Schedules', board: 'Choices', story: 'Stories'};

async function openExport(fields = {}, services = createFakeServices()) {
  const item = await seedItem(services, {
    kind: 'schedule',
    title: 'Riding the bus',
    entries: ['The bus is yellow.', 'My driver is Jo.'],
    ...fields,
  });
  await renderApp(services);
  await pressControl(AREA_NAMES[item.kind]);
  await pressControl(`More options for ${item.title}`);
  await pressControl(/^Export/);
  return services;
}

async function seedPhoto(services, attribution = null) {
  const {images} = await openRepositories(services);
  await services.files.writeBytes('tmp/photo.webp', Uint8Array.of(1));
  await services.files.writeBytes('tmp/thumbnail.webp', Uint8Array.of(2));
  return images.add({
    name: 'Bus',
    source: 'web',
    attribution,
    temporaryPath: 'tmp/photo.webp',
    temporaryThumbnailPath: 'tmp/thumbnail.webp',
  });
}

/** Holds the next PDF until the returned function is called. */
function deferPrinting({printer}) {
  const {promise, resolve} = Promise.withResolvers<void>();
  const createPdf = printer.createPdf.bind(printer);
  jest
    .spyOn(printer, 'createPdf')
    .mockImplementationOnce(request => promise.then(() => createPdf(request)));
  return async () => {
    await act(async () => resolve());
    await flushUpdates();
  };
}

test('tapping Export on a story offers a PDF in the share sheet', async () => {
  const {sharing} = await openExport({kind: 'story'});

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));

  expect(sharing.sharedFiles).toMatchObject([
    {path: 'tmp/Riding the bus.pdf', mimeType: 'application/pdf'},
  ]);
});

test('a classic story can be exported', async () => {
  const {printer} = await renderApp();
  await pressControl('Stories');
  await pressControl('Classics', 'radio');
  await pressControl('More options for Getting a haircut');

  await pressControl(/^Export/);

  await waitFor(() => expect(printer.requests).toHaveLength(1));

  expect(printer.requests[0].html).toContain(
    'My hair grows a little every day.',
  );
});

test.each([
  ['US', PAPER_SIZES.letter],
  ['GB', PAPER_SIZES.a4],
])(
  'a device in the region %s prints on its usual paper',
  async (regionCode, expectedSize) => {
    const {printer} = await openExport({}, createFakeServices({regionCode}));

    await pressControl('Share PDF');

    expect(printer.requests[0].pageSize).toEqual(expectedSize);
  },
);

test('the chosen paper size overrides the region', async () => {
  const {printer} = await openExport(
    {},
    createFakeServices({regionCode: 'US'}),
  );
  await pressControl('A4', 'radio');

  await pressControl('Share PDF');

  expect(printer.requests[0].pageSize).toEqual(PAPER_SIZES.a4);
});

test('a schedule prints in the chosen layout', async () => {
  const {printer} = await openExport({kind: 'schedule'});
  await pressControl('Cut-out cards', 'radio');

  await pressControl('Share PDF');

  expect(printer.requests[0].html).toContain('<div class="cards"');
});

test('a checklist names the duration of a linked timer', async () => {
  const entries = [
    {text: 'Brush teeth', link: {type: 'timer', durationSec: 120}},
  ];
  const {printer} = await openExport({kind: 'schedule', entries});

  await pressControl('Share PDF');

  expect(printer.requests[0].html).toContain('Timer: 2 min');
});

test('a picture from web search is printed with its credit', async () => {
  const services = createFakeServices();
  const photo = await seedPhoto(services, 'Photo by A.');
  await openExport({entries: [{text: 'My bus', imageId: photo.id}]}, services);

  await pressControl('Share PDF');

  expect(services.printer.requests[0].html).toContain('Pictures: Photo by A.');
});

test('a lost picture file is reported, and the other pictures still print', async () => {
  const services = createFakeServices();
  const photo = await seedPhoto(services);
  await services.files.deleteFile(photo.path);
  await openExport(
    {entries: [{text: 'My bus', imageId: photo.id}, 'My snack']},
    services,
  );

  await pressControl('Share PDF');

  expect(services.printer.requests[0].html.match(/<img/g)).toHaveLength(1);
  expect(screen.getByText(/^1 picture could not be opened/)).toBeVisible();
});

test('a photo without transparency is embedded as JPEG', async () => {
  const {imageProcessor, printer} = await openExport();
  const opaqueWebpHeader = btoa('RIFF0000WEBPVP8 00000000');
  jest
    .spyOn(imageProcessor, 'createDataUri')
    .mockImplementation(
      async (_source, _maxEdge, format = 'webp') =>
        `data:image/${format};base64,${opaqueWebpHeader}`,
    );

  await pressControl('Share PDF');

  expect(printer.requests[0].html).toContain('src="data:image/jpeg');
});

test('Cancel keeps the share sheet closed', async () => {
  const services = await openExport();
  const finishPrinting = deferPrinting(services);
  await pressControl('Share PDF');

  await pressControl('Cancel');
  await finishPrinting();

  expect(services.sharing.sharedFiles).toEqual([]);
  expect(screen.queryByText('Making your PDF')).toBeNull();
});

test('an export after a cancelled one shares one file', async () => {
  const services = await openExport();
  const finishPrinting = deferPrinting(services);
  await pressControl('Share PDF');
  await pressControl('Cancel');

  await pressControl('Share PDF');
  await finishPrinting();

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

test('a second tap while the share sheet opens does nothing', async () => {
  const {printer, sharing} = await openExport();
  const shareSheet = Promise.withResolvers<void>();
  jest.spyOn(sharing, 'shareFile').mockReturnValue(shareSheet.promise);
  await pressControl('Share PDF');

  await pressControl('Share PDF');
  await act(async () => shareSheet.resolve());
  await flushUpdates();

  expect(printer.requests).toHaveLength(1);
});

test('a failed export can be tried again', async () => {
  const {printer, sharing} = await openExport();
  jest
    .spyOn(printer, 'createPdf')
    .mockRejectedValueOnce(new Error('Printing failed'));
  await pressControl('Share PDF');

  await pressControl('Try again');

  expect(sharing.sharedFiles).toHaveLength(1);
});

test('a full device is named as the cause of a failed export', async () => {
  const {disk} = await openExport();
  disk.isFull = true;

  await pressControl('Share PDF');

  expect(await screen.findByText(/not enough space/)).toBeVisible();
});

test('an item without entries has nothing to print', async () => {
  await openExport({entries: []});

  expect(await screen.findByText('Nothing to print yet')).toBeVisible();
});
