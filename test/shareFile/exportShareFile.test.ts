import {
  addSampleRecords,
  buildBoard,
  openSecondLibrary,
  openTestLibrary,
  type TestLibrary,
} from '../database/testLibrary';
import {exportBytes, importBytes} from './testShareFile';

let sender: TestLibrary;
let receiver: TestLibrary;

beforeEach(async () => {
  sender = await openTestLibrary();
  receiver = await openSecondLibrary();
  await addSampleRecords(sender);
});

describe('the whole library', () => {
  it('arrives with identical records', async () => {
    await importBytes(receiver, await exportBytes(sender));

    expect(await receiver.snapshots.read()).toEqual(
      await sender.snapshots.read(),
    );
  });

  it('arrives with identical media', async () => {
    await importBytes(receiver, await exportBytes(sender));

    await sender.services.files.deleteDirectory('tmp');
    expect(receiver.services.files.contents).toEqual(
      sender.services.files.contents,
    );
  });

  it('arrives with a video of several chunks that contains ZIP signatures', async () => {
    const content = 'PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(150_000);
    const {path} = await sender.addVideo('Long', content);

    await importBytes(receiver, await exportBytes(sender));

    expect(await receiver.services.files.computeSha256(path)).toBe(
      await sender.services.files.computeSha256(path),
    );
  });

  it('arrives without a file that the sender has lost, and with its record', async () => {
    const [image] = await sender.images.list();
    await sender.services.files.deleteFile(image.path);

    await importBytes(receiver, await exportBytes(sender));

    expect(await receiver.images.list()).toEqual([image]);
  });
});

describe('one item', () => {
  it('brings the boards, stories, clips and media that its steps use', async () => {
    const summary = await importBytes(
      receiver,
      await exportBytes(sender, 'morning'),
    );

    expect(summary?.added).toMatchObject({
      schedules: 1,
      boards: 1,
      stories: 1,
      videos: 1,
      images: 1,
      audioClips: 1,
    });
  });

  it('leaves the rest of the library out', async () => {
    await sender.items.save(buildBoard({id: 'private', title: 'Private'}));

    await importBytes(receiver, await exportBytes(sender, 'dentist'));

    expect(await receiver.listTitles()).toEqual(['Dentist']);
    expect(await receiver.listMediaFiles()).toEqual([]);
  });

  it("leaves the learner's profile and checks out", async () => {
    await importBytes(receiver, await exportBytes(sender, 'morning'));

    expect(await receiver.snapshots.read()).toMatchObject({
      learners: [],
      items: [{progress: []}, {progress: []}, {progress: []}],
    });
  });
});

it('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await exportBytes(sender, null, {onProgress});

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('leaves no file when it is canceled', async () => {
  const controller = new AbortController();

  await expect(
    exportBytes(sender, null, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');

  expect(await sender.services.files.listFiles('tmp/share-export')).toEqual([]);
});

it('refuses a file that the importer would find too large', async () => {
  jest
    .spyOn(sender.services.files, 'getByteCount')
    .mockResolvedValue(1024 ** 3 + 1);

  await expect(exportBytes(sender)).rejects.toMatchObject({reason: 'tooLarge'});
});
