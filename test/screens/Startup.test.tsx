import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {pressControl, renderApp} from '../support/renderApp';

beforeEach(() => {
  // React logs each error that reaches a boundary.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('the splash screen hides once Home shows', async () => {
  const services = await renderApp();

  expect(services.splashScreen.isHidden).toBe(true);
});

test('a failed migration gets a clear screen', async () => {
  const services = createFakeServices();
  services.sqlite.database.exec('CREATE TABLE items (unexpected TEXT)');

  await renderApp(services);

  expect(screen.getByText('Steplight could not finish updating')).toBeVisible();
  expect(services.splashScreen.isHidden).toBe(true);
});

test('Try again starts the app once the cause is gone', async () => {
  const services = createFakeServices();
  services.sqlite.database.exec('CREATE TABLE items (unexpected TEXT)');
  await renderApp(services);
  services.sqlite.database.exec('DROP TABLE items');

  await pressControl('Try again');

  expect(await screen.findByRole('heading', {name: 'Steplight'})).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  const services = createFakeServices();
  services.sqlite.database.exec('PRAGMA user_version = 999');

  await renderApp(services);

  expect(screen.getByText('Please update Steplight')).toBeVisible();
});

test("an earlier launch's temporary files are removed", async () => {
  const services = createFakeServices();
  await services.files.writeBytes('tmp/unfinished.wav', new Uint8Array(8));

  await renderApp(services);

  expect(await services.files.hasFile('tmp/unfinished.wav')).toBe(false);
});

test('a full disk during a migration says that the device is full', async () => {
  const services = createFakeServices();
  services.disk.isFull = true;

  await renderApp(services);

  expect(screen.getByText('This device is full')).toBeVisible();
});
