import {screen} from '@testing-library/react-native';

import {EMAIL, startTestServer, type TestServer} from '../backup/testServer';
import {FakeClock} from '../fakes/FakeClock';
import type {FakeServices} from '../fakes/createFakeServices';
import {enterText, pressControl, renderApp} from '../support/renderApp';

let server: TestServer;
let serverClock: FakeClock;
let services: FakeServices;

beforeEach(async () => {
  serverClock = new FakeClock();
  server = await startTestServer({getTime: serverClock.now});
  services = await renderApp(await server.createServices(null));
  await pressControl('Settings', 'tab');
  await pressControl('Sign in to back up');
});

afterEach(() => server.close());

async function submitEmail(email = EMAIL) {
  await enterText('Email address', email);
  await pressControl('Send code');
}

async function requestCode() {
  await submitEmail();
  await screen.findByText('Check your email');
  return server.waitForCode(EMAIL);
}

function advanceClocks(durationMs: number) {
  serverClock.advanceTime(durationMs);
  services.clock.advanceTime(durationMs);
}

const toWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

test('the emailed code signs in, and Settings shows the address as the server stores it', async () => {
  await submitEmail(' Caregiver@Example.com ');
  await enterText('6-digit code', await server.waitForCode(EMAIL));

  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('a code that is pasted with spaces signs in', async () => {
  const code = await requestCode();

  await enterText('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
});

test('a mistyped address is refused beside the field, with no request', async () => {
  await submitEmail('caregiver@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(server.requests).toEqual([]);
});

test('a wrong code shows an inline message, and the right one still works', async () => {
  const code = await requestCode();

  await enterText('6-digit code', toWrongCode(code));
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /wrong or has expired/,
  );

  await enterText('6-digit code', code);
  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
});

test('an expired code shows an inline message', async () => {
  const code = await requestCode();
  advanceClocks(10 * 60_000);

  await enterText('6-digit code', code);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /wrong or has expired/,
  );
});

test('an incomplete code uses no guess', async () => {
  await requestCode();

  await enterText('6-digit code', '123');
  await pressControl('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  expect(server.countRequests('POST', '/auth/verify')).toBe(0);
});

test('a new code cannot be requested during the countdown', async () => {
  await requestCode();

  advanceClocks(18_000);

  expect(
    await screen.findByText('You can ask for a new code in 42 sec'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();
});

test('a code that is requested after the countdown signs in', async () => {
  await requestCode();
  advanceClocks(60_000);

  await pressControl('Send a new code');
  await screen.findByText('A new code is on its way');
  await enterText('6-digit code', await server.waitForCode(EMAIL));

  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
});

test.each([
  [40, 'a minute'],
  [1500, '25 minutes'],
  [80_000, '23 hours'],
])(
  'a 429 with Retry-After %i says to wait %s',
  async (retryAfterSeconds, duration) => {
    server.faults.add({status: 429, retryAfterSeconds});

    await submitEmail();

    expect(
      await screen.findByText(`Too many tries. Please wait ${duration}.`),
    ).toBeOnTheScreen();
  },
);

test('a code from a moment ago can be entered when a second request is refused', async () => {
  const code = await requestCode();
  await pressControl('Use a different email');
  await pressControl('Send code');

  await pressControl('I already have a code');
  await enterText('6-digit code', code);

  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
});

test.each([{status: 503}, {disconnect: 'beforeHandling'}] as const)(
  'a server that fails with %j shows "Try again later"',
  async fault => {
    server.faults.add(fault);

    await submitEmail();

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  },
);

test('a code that met an unreachable server can be sent again', async () => {
  const code = await requestCode();
  server.faults.add({status: 503, count: 1});
  await enterText('6-digit code', code);
  await screen.findByText('Try again later');

  await pressControl('Sign in');

  expect(
    await screen.findByRole('button', {name: 'Back up now'}),
  ).toBeOnTheScreen();
});
