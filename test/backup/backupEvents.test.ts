import {subscribeToBackupEvents} from '../../app/services/api/backupEvents';

const MAX_FIRST_RETRY_DELAY_MS = 4000;

let sockets: {
  url: string;
  close: jest.Mock;
  onclose?: (event: {code: number}) => void;
}[];

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(url => {
    sockets.push({url: String(url), close: jest.fn()});
    return sockets.at(-1) as unknown as WebSocket;
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const subscribe = () =>
  subscribeToBackupEvents('https://backup.test', 'token', () => {});

test('the socket uses TLS with the server, and has no token in its URL', () => {
  subscribe();

  expect(sockets[0].url).toBe('wss://backup.test/backup/events');
});

test('a dropped socket reconnects', () => {
  subscribe();

  sockets[0].onclose?.({code: 1006});
  jest.advanceTimersByTime(MAX_FIRST_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('a socket whose session has ended does not reconnect', () => {
  subscribe();

  sockets[0].onclose?.({code: 4401});

  expect(jest.getTimerCount()).toBe(0);
});

test('unsubscribing cancels a pending reconnection', () => {
  const unsubscribe = subscribe();
  sockets[0].onclose?.({code: 1006});

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
