import {notificationAsync} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getNetworkStateAsync} from 'expo-network';
import {AppState, BackHandler, type AppStateStatus} from 'react-native';

import {
  phoneAppState,
  phoneBackButton,
  phoneHaptics,
  phoneKeepAwake,
  phoneNetwork,
} from '../../../app/services/device/phoneDevice';

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {Warning: 'warning'},
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-network', () => ({getNetworkStateAsync: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('vibrates for an alert', () => {
  phoneHaptics.playAlert();

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

test('releases one keep-awake lock without releasing another', async () => {
  const releaseFirstLock = phoneKeepAwake.acquireLock();
  phoneKeepAwake.acquireLock();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock
    .calls;

  releaseFirstLock();
  await Promise.resolve();

  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test.each([
  [true, {isConnected: true, isInternetReachable: false}],
  [true, {}],
  [false, {isConnected: false}],
])('reports online as %s for the network state %j', async (expected, state) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await phoneNetwork.isOnline()).toBe(expected);
});

test('ignores the inactive state of iOS', () => {
  const listener = jest.fn();
  phoneAppState.subscribe(listener);
  const [[, emitState]] = jest.mocked(AppState.addEventListener).mock.calls;
  const states: AppStateStatus[] = [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ];

  states.forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the Back handler on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({remove});
  const unsubscribe = phoneBackButton.subscribe(() => true);

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
