import {act, screen, waitFor} from '@testing-library/react-native';

import {
  EMAIL,
  MANIFEST_PATH,
  MEDIA_PATH,
  NEVER,
  startTestServer,
  type TestServer,
} from '../backup/testServer';
import {
  buildBoard,
  buildSchedule,
  openTestLibrary,
  type TestLibrary,
} from '../database/testLibrary';
import {FakeClock} from '../fakes/FakeClock';
import {
  enterText,
  flushUpdates,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

let server: TestServer;
let serverClock: FakeClock;
let library: TestLibrary;

beforeEach(async () => {
  serverClock = new FakeClock();
  server = await startTestServer({getTime: serverClock.now});
  library = await openTestLibrary(await server.createServices());
});

afterEach(() => server.close());

async function openSettings() {
  await renderApp(library.services);
  await pressControl('Settings', 'tab');
}

async function startFirstBackup() {
  await openSettings();
  await pressControl('Back up now');
  await pressControl('Back up');
}

async function backUpScheduleElsewhere() {
  const otherDevice = await server.addDevice();
  await otherDevice.items.save(buildSchedule());
  await otherDevice.backUp();
  return otherDevice;
}

/** Waits for `text` across several requests, then lets the requests that it starts render. */
async function findText(text: string | RegExp) {
  const element = await screen.findByText(text, {}, {timeout: 10_000});
  await flushUpdates();
  return element;
}

const setOnline = (isOnline: boolean) =>
  act(async () => library.services.network.setOnline(isOnline));

test('a build without a server says so, and offers no sign-in', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');

  expect(screen.getByText('Online backup is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Sign in to back up'})).toBeNull();
});

describe('Back up now', () => {
  test('first says that pictures and recordings go to the server, and sends nothing if declined', async () => {
    await openSettings();

    await pressControl('Back up now');
    expect(
      screen.getByText(
        /stored on the server, with its pictures, recordings and videos/,
      ),
    ).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(server.countRequests('PUT', '/backup')).toBe(0);
  });

  test('shows the time of the last backup, also after a relaunch', async () => {
    await startFirstBackup();
    await findText('Backed up today, 9:00 AM');

    await relaunchApp(library.services);
    await pressControl('Settings', 'tab');

    expect(await findText('Backed up today, 9:00 AM')).toBeOnTheScreen();
  });

  test('does not ask for consent a second time', async () => {
    await startFirstBackup();
    await findText(/^Backed up/);
    library.services.clock.advanceTime(5 * 60_000);

    await pressControl('Back up now');

    expect(await findText('Backed up today, 9:05 AM')).toBeOnTheScreen();
  });

  test('shows progress, and can be canceled', async () => {
    await library.addImage('Our dog');
    server.faults.add({path: MEDIA_PATH, skipCount: 1, holdUntil: NEVER});
    await startFirstBackup();
    await findText('Sent 1 of 2 files');

    await pressControl('Cancel');

    expect(await findText('No backup from this device yet')).toBeOnTheScreen();
  });

  test('waits while offline, and finishes when the connection returns', async () => {
    library.services.network.setOnline(false);
    await startFirstBackup();
    await findText('Waiting for a connection');

    await setOnline(true);

    expect(await findText(/^Backed up/)).toBeOnTheScreen();
  });

  test('names a picture that cannot be uploaded', async () => {
    const {path} = await library.addImage('Our dog');
    await library.services.files.deleteFile(path);

    await startFirstBackup();

    expect(
      await findText(/“Our dog” is missing, damaged or too large/),
    ).toBeOnTheScreen();
  });

  test('says when the account is full', async () => {
    server.faults.add({path: MANIFEST_PATH, status: 507});

    await startFirstBackup();

    expect(await findText(/Your account is out of space/)).toBeOnTheScreen();
  });

  test('asks for a new sign-in after a 401, and then finishes', async () => {
    server.faults.add({path: MANIFEST_PATH, count: 1, status: 401});
    await startFirstBackup();

    await findText('Please sign in again');
    await pressControl('Sign in again');
    await pressControl('Send code');
    await screen.findByText('Check your email');
    await enterText('6-digit code', await server.waitForCode(EMAIL));

    expect(await findText(/^Backed up/)).toBeOnTheScreen();
  });

  test('offers to add a newer backup first, and then backs up', async () => {
    await backUpScheduleElsewhere();
    await startFirstBackup();
    await findText(
      'This account has a newer backup. Add it to this device first?',
    );

    await pressControl('Add and back up');
    await findText('Added to this device');
    await pressControl('Done');

    expect(await findText(/^Backed up/)).toBeOnTheScreen();
  });
});

describe('the notice of another device', () => {
  test('appears while Settings is open', async () => {
    await openSettings();
    await findText('No backup from this device yet');

    await act(backUpScheduleElsewhere);

    expect(
      await findText('Another device has a newer backup'),
    ).toBeOnTheScreen();
  });

  test("does not appear for this device's own backup", async () => {
    await startFirstBackup();
    await findText(/^Backed up/);

    expect(screen.queryByText('Another device has a newer backup')).toBeNull();
  });
});

describe('Restore', () => {
  test("shows the backup's date and counts before it changes anything", async () => {
    await backUpScheduleElsewhere();
    await openSettings();

    await pressControl('Restore');

    expect(await findText('1 schedule')).toBeOnTheScreen();
    expect(screen.getByText('Made today, 9:00 AM')).toBeOnTheScreen();
    expect(await library.listTitles()).toEqual([]);
  });

  test('refreshes a list that was opened before it', async () => {
    await backUpScheduleElsewhere();
    await renderApp(library.services);
    await pressControl(/^Schedules/);
    await pressControl('Settings', 'tab');

    await pressControl('Restore');
    await pressControl('Restore to this device');
    await findText('Added to this device');
    await pressControl('Done');
    await pressControl('Home', 'tab');
    await pressControl(/^Schedules/);

    expect(await findText('Morning')).toBeOnTheScreen();
  });

  test('restores an earlier backup', async () => {
    const otherDevice = await backUpScheduleElsewhere();
    serverClock.advanceTime(60_000);
    await otherDevice.items.delete('morning');
    await otherDevice.backUp();
    await openSettings();

    await pressControl('Restore');
    await pressControl(/^Today, 9:00/);
    await pressControl('Restore to this device');
    await findText('Added to this device');

    expect(await library.listTitles()).toEqual(['Morning']);
  });

  test('says when the account has no backup', async () => {
    await openSettings();

    await pressControl('Restore');

    expect(await findText('No backup yet')).toBeOnTheScreen();
  });

  test('says when the server cannot be reached, and recovers with the connection', async () => {
    library.services.network.setOnline(false);
    await openSettings();
    await pressControl('Restore');
    await findText('Your backups cannot be reached');

    await setOnline(true);

    expect(await findText('No backup yet')).toBeOnTheScreen();
  });

  test('refuses a backup from a newer version of the app', async () => {
    const otherDevice = await server.addDevice();
    const manifest = {...(await otherDevice.readManifest()), schemaVersion: 2};
    await otherDevice.manager
      .getStatus()
      .account?.api?.putManifest(manifest, null);
    await openSettings();

    await pressControl('Restore');

    expect(await findText(/Please update the app/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Restore to this device'}),
    ).toBeNull();
  });

  test('that finishes during a player shows its result only back in Settings', async () => {
    await backUpScheduleElsewhere();
    await library.items.save(buildBoard());
    await openSettings();
    await pressControl('Restore');
    await findText('1 schedule');
    await setOnline(false);
    await pressControl('Restore to this device');
    await findText('Waiting for a connection');
    await pressControl('Home', 'tab');
    await pressControl(/^Choices/);
    await pressControl(/^(Play )?Snacks/);

    await setOnline(true);
    await waitFor(async () =>
      expect((await library.backupState.get()).queuedJob).toBeNull(),
    );
    await flushUpdates();
    expect(
      screen.queryByText('Added to this device', {includeHiddenElements: true}),
    ).toBeNull();

    await pressControl('Back');
    await pressControl('Settings', 'tab');
    expect(await findText('Added to this device')).toBeOnTheScreen();
  });
});

describe('Account', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('Account');
  });

  test('signs out after a confirmation', async () => {
    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(await findText('Sign in to back up')).toBeOnTheScreen();
  });

  test('deletes the account after a confirmation', async () => {
    await pressControl('Delete account');
    await pressControl('Delete');

    expect(await findText('Sign in to back up')).toBeOnTheScreen();
    expect(server.countRequests('DELETE', '/account')).toBe(1);
  });

  test('deletes nothing when the confirmation is canceled', async () => {
    await pressControl('Delete account');
    await pressControl('Cancel');

    expect(server.countRequests('DELETE', '/account')).toBe(0);
  });

  test('stays signed in and says so when the deletion fails', async () => {
    server.faults.add({path: '/account', status: 503});

    await pressControl('Delete account');
    await pressControl('Delete');

    expect(
      await findText(/could not confirm that your account was deleted/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Signed in on this device')).toBeOnTheScreen();
  });
});
