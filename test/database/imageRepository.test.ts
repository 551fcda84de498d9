import {
  buildBoard,
  buildEntry,
  buildSchedule,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

it('moves the files of a new image into the media store', async () => {
  const image = await library.addImage('Dog');

  expect([...library.services.files.contents.keys()]).toEqual([
    image.path,
    image.thumbnailPath,
  ]);
});

it('lists a first page of the newest images', async () => {
  for (const name of ['Dog', 'Cat', 'Fish']) {
    await library.addImage(name);
  }

  const page = await library.images.list(2);

  expect(page.map(image => image.name)).toEqual(['Fish', 'Cat']);
});

it('renames an image', async () => {
  const image = await library.addImage('Dog');

  await library.images.rename(image.id, 'Rex');

  expect(await library.images.get(image.id)).toEqual({...image, name: 'Rex'});
});

it('removes the previous files when they are replaced', async () => {
  const {id} = await library.addImage('Dog');

  const rotated = await library.images.replaceFiles(id, {
    temporaryPath: await library.writeTemporaryFile('rotated'),
    temporaryThumbnailPath: await library.writeTemporaryFile('small rotated'),
  });

  expect(await library.listMediaFiles()).toEqual([
    rotated.path,
    rotated.thumbnailPath,
  ]);
});

it('counts each record that shows an image once', async () => {
  const {id: imageId} = await library.addImage('Dog');
  const entries = [buildEntry('a', {imageId}), buildEntry('b', {imageId})];
  await library.items.save(buildSchedule({entries}));
  await library.items.save(buildBoard({entries}));
  await library.learners.save({id: 'sam', name: 'Sam', imageId});

  expect(await library.images.countUsage(imageId)).toBe(3);
});

describe('delete', () => {
  it('leaves the steps that showed the image, without it', async () => {
    const {id: imageId} = await library.addImage('Dog');
    await library.items.save(
      buildSchedule({entries: [buildEntry('walk', {imageId})]}),
    );

    await library.images.delete(imageId);

    expect((await library.items.get('morning'))?.entries).toEqual([
      buildEntry('walk'),
    ]);
  });

  it("removes the image's files", async () => {
    const image = await library.addImage('Dog');

    await library.images.delete(image.id);

    expect(await library.listMediaFiles()).toEqual([]);
  });

  it('keeps a file that another image with the same content uses', async () => {
    const first = await library.addImage('Dog', 'same bytes');
    const second = await library.addImage('Rex', 'same bytes');

    await library.images.delete(first.id);

    expect(await library.listMediaFiles()).toContain(second.path);
  });

  it('keeps a file that is added again during the deletion', async () => {
    const first = await library.addImage('Dog');

    const [second] = await Promise.all([
      library.addImage('Dog'),
      library.images.delete(first.id),
    ]);

    expect(await library.listMediaFiles()).toContain(second.path);
  });
});
