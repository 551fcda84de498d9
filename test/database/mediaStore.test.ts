import {ChecksumError} from '../../app/database/errors';
import {createMediaPath} from '../../app/domain/snapshot/mediaPath';
import {
  addSampleRecords,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

const ORPHAN_PATH = createMediaPath('0'.repeat(64), 'webp');

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

describe('cleanUp', () => {
  it('keeps every file that a record refers to', async () => {
    await addSampleRecords(library);
    const paths = await library.listMediaFiles();
    const relaunched = await openTestLibrary(library.services);

    await relaunched.cleanUp();

    expect(await relaunched.listMediaFiles()).toEqual(paths);
  });

  it('removes an unreferenced clip of an earlier launch, and its file', async () => {
    const clip = await library.addAudioClip('Discarded');
    const relaunched = await openTestLibrary(library.services);

    await relaunched.cleanUp();

    expect(await relaunched.audioClips.get(clip.id)).toBeNull();
    expect(await relaunched.listMediaFiles()).toEqual([]);
  });

  it('keeps an unreferenced clip of the current launch, and its file', async () => {
    const clip = await library.addAudioClip('Not saved yet');

    await library.cleanUp();

    expect(await library.audioClips.get(clip.id)).toEqual(clip);
    expect(await library.listMediaFiles()).toEqual([clip.path]);
  });

  it('removes a file without a row', async () => {
    await library.services.files.writeBytes(ORPHAN_PATH, new Uint8Array(1));

    await library.cleanUp();

    expect(await library.listMediaFiles()).toEqual([]);
  });

  it('keeps a file without a row that a running restore has found', async () => {
    await library.services.files.writeBytes(ORPHAN_PATH, new Uint8Array(1));
    await library.media.listMissingPaths([ORPHAN_PATH]);

    await library.cleanUp();

    expect(await library.listMediaFiles()).toEqual([ORPHAN_PATH]);
  });
});

describe('addVerified', () => {
  it('stores a download that survives the clean-up of this launch', async () => {
    const {temporaryPath, path} = await library.media.stageFile(
      await library.writeTemporaryFile('download'),
    );

    await library.media.addVerified(temporaryPath, path);
    await library.cleanUp();

    expect(await library.listMediaFiles()).toEqual([path]);
  });

  it('rejects and deletes a download with other content', async () => {
    const temporaryPath = await library.writeTemporaryFile('damaged');

    await expect(
      library.media.addVerified(temporaryPath, ORPHAN_PATH),
    ).rejects.toThrow(ChecksumError);

    expect(library.services.files.contents.size).toBe(0);
  });
});
