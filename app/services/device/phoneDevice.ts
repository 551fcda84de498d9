import {randomUUID} from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getLocales} from 'expo-localization';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import {AppState as NativeAppState, BackHandler} from 'react-native';

import type {
  AppState,
  BackButton,
  Clock,
  Haptics,
  Ids,
  KeepAwake,
  Locale,
  Network,
} from './Device';

export const phoneClock: Clock = {now: () => Date.now()};

export const phoneIds: Ids = {createId: () => randomUUID()};

/** For effects that are optional, and that some devices do not support. */
function ignoreFailure(effect: Promise<void>): void {
  effect.catch(() => {});
}

export const phoneHaptics: Haptics = {
  playTap: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
  playAlert: () =>
    ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
};

export const phoneKeepAwake: KeepAwake = {
  acquireLock() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    ignoreFailure(activation);
    return () => ignoreFailure(activation.then(() => deactivateKeepAwake(tag)));
  },
};

/** `isInternetReachable` is not used: the server may be on the local network. */
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const phoneNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener(state =>
      listener(isConnected(state)),
    );
    return () => subscription.remove();
  },
};

export const phoneAppState: AppState = {
  isForeground: () => NativeAppState.currentState !== 'background',

  subscribe(listener) {
    let wasForeground = phoneAppState.isForeground();
    const subscription = NativeAppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

export const phoneBackButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },
};

export const phoneLocale: Locale = {
  getRegionCode: () => getLocales()[0].regionCode,
};
