import {act, screen, waitFor} from '@testing-library/react-native';

import {openRepositories} from '../../app/database/repositories';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../support/renderApp';

const SEA_OTTER = 'Add Sea otter, Photo by A.';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openWebSearch() {
  await renderApp(services);
  await pressControl(/^Library/);
  await pressControl('Add your own picture');
  await pressControl('Search the web');
}

async function searchFor(query: string) {
  await openWebSearch();
  await enterText('Search for a picture', query);
}

async function listImages() {
  return (await openRepositories(services)).images.list();
}

/** Holds the next download back until the returned function is called. */
function pauseNextDownload() {
  const {imageSearch} = services;
  const downloadImage = imageSearch.downloadImage.bind(imageSearch);
  const {promise, resolve} = Promise.withResolvers<void>();
  jest
    .spyOn(imageSearch, 'downloadImage')
    .mockImplementationOnce((image, path) =>
      promise.then(() => downloadImage(image, path)),
    );
  return async () => {
    await act(async () => resolve());
    await flushUpdates();
  };
}

test('each result shows its attribution', async () => {
  await searchFor('otter');

  expect(await screen.findByText('Photo by A.')).toBeOnTheScreen();
  expect(screen.getByText('Photo by B.')).toBeOnTheScreen();
});

test('tapping a result adds it to the library with its attribution', async () => {
  await searchFor('otter');

  await pressControl(SEA_OTTER);

  expect(
    await screen.findByRole('button', {name: 'Sea otter'}),
  ).toBeOnTheScreen();
  expect(await listImages()).toMatchObject([
    {name: 'Sea otter', source: 'web', attribution: 'Photo by A.'},
  ]);
});

test('adding a result leaves no temporary file', async () => {
  await searchFor('otter');

  await pressControl(SEA_OTTER);

  await waitFor(async () =>
    expect(await services.files.listFiles('tmp')).toEqual([]),
  );
});

test('a double tap adds one picture', async () => {
  await searchFor('otter');
  const resumeDownload = pauseNextDownload();

  await pressControl(SEA_OTTER);
  await pressControl(SEA_OTTER);
  await resumeDownload();

  expect(await listImages()).toHaveLength(1);
});

test('closing the search during a download adds nothing', async () => {
  await searchFor('otter');
  const resumeDownload = pauseNextDownload();
  await pressControl(SEA_OTTER);

  await pressControl('Close');
  await resumeDownload();

  expect(await listImages()).toEqual([]);
});

test('a search with no match says so', async () => {
  await searchFor('quibblefish');

  expect(
    await screen.findByText(/Nothing matches “quibblefish”/),
  ).toBeOnTheScreen();
});

test('an overlong query is cut to the length that the server accepts', async () => {
  await searchFor('a'.repeat(150));

  await waitFor(() =>
    expect(services.imageSearch.queries).toEqual(['a'.repeat(100)]),
  );
});

test('offline it says "Web search needs a connection", and recovers with the connection', async () => {
  services.network.setOnline(false);
  await searchFor('otter');
  await screen.findByText('Web search needs a connection');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Sea otter')).toBeOnTheScreen();
});

test('a failed download says "Web search needs a connection"', async () => {
  await searchFor('otter');
  await screen.findByText('Sea otter');
  services.network.setOnline(false);

  await pressControl(SEA_OTTER);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Web search needs a connection',
  );
});

test('a full device is reported as such', async () => {
  await searchFor('otter');
  services.disk.isFull = true;

  await pressControl(SEA_OTTER);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This device is full',
  );
});

test('a build without a server says that web search is not set up', async () => {
  Object.assign(services, {imageSearch: null});

  await openWebSearch();

  expect(screen.getByText('Web search is not set up')).toBeOnTheScreen();
});
