import {getStarterImageSource} from '../../app/content/starterImages';
import {
  openRepositories,
  type Repositories,
} from '../../app/database/repositories';
import {imageTable, imageTagTable} from '../../app/database/tables';
import {createEntry} from '../../app/domain/items';
import {storeImageFiles} from '../../app/hooks/storeImageFiles';
import {DiskFullError} from '../../app/services/files/DiskFullError';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

/** Starter photos that stand in for a family's own, oldest first. */
const sampleImages = [
  {
    starterId: 'photo-castle',
    name: 'The castle that we visited with Grandma on our long vacation',
    tags: ['outings'],
  },
  {starterId: 'photo-horse', name: 'Riding lesson', tags: ['outings']},
  {starterId: 'photo-cup', name: 'My cup', tags: []},
  {starterId: 'photo-kitten', name: 'Milo', tags: ['pets']},
  {
    starterId: 'photo-dog',
    name: 'Our dog Biscuit',
    tags: ['pets', 'favorites'],
  },
];

function resolveStarterUri({files}: Services, starterId: string) {
  const source = getStarterImageSource(starterId);
  if (source === undefined) {
    throw new Error(`No starter image has the id "${starterId}".`);
  }
  return files.resolveAssetUri(source);
}

async function addSampleImages(
  services: Services,
  {images, tags}: Repositories,
) {
  for (const {starterId, name, tags: tagNames} of sampleImages) {
    const uri = await resolveStarterUri(services, starterId);
    const image = await storeImageFiles(services, {uri}, imageFiles =>
      images.add({...imageFiles, name, source: 'camera', attribution: null}),
    );
    await tags.setForImage(image.id, tagNames);
  }
  return images.list();
}

async function seedOwnPictures(services: Services) {
  const repositories = await openRepositories(services);
  const [newestImage] = await addSampleImages(services, repositories);
  for (const title of ['After school', 'Weekend']) {
    await repositories.items.save({
      id: services.ids.createId(),
      kind: 'board',
      title,
      learnerId: null,
      entries: [
        createEntry(services.ids.createId(), {
          text: 'Walk the dog',
          imageId: newestImage.id,
        }),
      ],
    });
  }
}

/** The added rows share the sample images' files, and each has one tag. */
async function seedLargeLibrary(services: Services, imageCount: number) {
  const assets = await addSampleImages(
    services,
    await openRepositories(services),
  );
  const copies = Array.from(
    {length: imageCount - assets.length},
    (_, index) => ({
      ...assets[index % assets.length],
      id: `copy-${index}`,
      name: `Picture ${index}`,
    }),
  );
  const sql = await services.sqlite.open();
  await imageTable.insert(sql, copies);
  await imageTagTable.insert(
    sql,
    copies.map(({id}) => ({imageId: id, tagId: 'pets'})),
  );
}

/** The clips have posters but no video files, so playing one fails. */
async function seedOwnVideos(services: Services) {
  const {videos} = await openRepositories(services);
  const samples = [
    {
      starterId: 'photo-horse',
      title: 'Getting ready for my riding lesson on Saturday morning',
      durationSec: 174,
    },
    {starterId: 'photo-dog', title: 'Feeding Biscuit', durationSec: 42},
  ];
  for (const {starterId, ...fields} of samples) {
    const paths = {
      temporaryPath: 'tmp/sample.mp4',
      temporaryPosterPath: 'tmp/sample.webp',
    };
    await services.files.writeBytes(paths.temporaryPath, new Uint8Array(1));
    await services.files.importFile(
      await resolveStarterUri(services, starterId),
      paths.temporaryPosterPath,
    );
    const {path} = await videos.add({...fields, ...paths});
    await services.files.deleteFile(path);
  }
}

const neverResolve = () => new Promise<never>(() => {});

const pickVideoOf = (durationSec: number) => async () => ({
  uri: 'data:,',
  fileName: null,
  durationSec,
});

export const scenarios: Record<string, Scenario> = {
  libraryOwnPictures: seedOwnPictures,
  library500: services => seedLargeLibrary(services, 500),
  library5000: services => seedLargeLibrary(services, 5000),
  libraryCameraDenied: ({permissions}) => ({
    permissions: {
      ...permissions,
      getStatus: async () => 'denied',
      requestPermission: async () => 'denied',
    },
  }),
  libraryImportPending: ({imageProcessor}) => ({
    imageProcessor: {
      ...imageProcessor,
      encodeImage: neverResolve,
      createVideoPoster: neverResolve,
    },
  }),
  libraryDiskFull: ({imageProcessor}) => ({
    imageProcessor: {
      ...imageProcessor,
      encodeImage: () => Promise.reject(new DiskFullError()),
    },
  }),
  videosOwn: seedOwnVideos,
  videosPickShort: ({mediaPicker}) => ({
    mediaPicker: {...mediaPicker, pickVideo: pickVideoOf(30)},
  }),
  videosPickLong: ({mediaPicker}) => ({
    mediaPicker: {...mediaPicker, pickVideo: pickVideoOf(245)},
  }),
};
