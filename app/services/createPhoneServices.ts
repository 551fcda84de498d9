import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import clickSound from '../../assets/sounds/click.wav';
import {resolveServerUrl} from '../config/serverUrl';
import {createServerServices} from './api/createServerServices';
import {AudioSession} from './audio/AudioSession';
import {createPhoneAudioPlayer} from './audio/phoneAudioPlayer';
import {createPhoneMicrophone} from './audio/phoneMicrophone';
import {createPhoneSpectrogramMicrophone} from './audio/phoneSpectrogramMicrophone';
import {createPhoneSpeech} from './audio/phoneSpeech';
import {
  phoneAppState,
  phoneBackButton,
  phoneClock,
  phoneHaptics,
  phoneIds,
  phoneKeepAwake,
  phoneLocale,
  phoneNetwork,
} from './device/phoneDevice';
import {
  phoneDocumentPicker,
  phonePrinter,
  phoneSharing,
} from './documents/phoneDocuments';
import {phoneFileStore} from './files/phoneFileStore';
import {phoneImageProcessor} from './media/phoneImageProcessor';
import {phoneMediaPicker} from './media/phoneMediaPicker';
import {createPhoneTimerNotifications} from './notifications/phoneTimerNotifications';
import {phonePermissions} from './permissions/phonePermissions';
import type {Services} from './Services';
import {phoneSqlite} from './sqlite/phoneSqlite';
import {phoneSecrets} from './storage/phoneSecrets';
import {createPhoneTransfers} from './transfers/phoneTransfers';
import {createVideoPlayerComponent} from './video/createVideoPlayerComponent';

/** Call once, before the first render. The splash screen stays until `App` hides it. */
export function createPhoneServices(): Services {
  void SplashScreen.preventAutoHideAsync();

  const audioSession = new AudioSession();
  audioSession.restorePlaybackMode();

  const serverUrl = resolveServerUrl(
    process.env.EXPO_PUBLIC_SERVER_URL,
    __DEV__ ? Constants.expoConfig?.hostUri : undefined,
  );

  return {
    ...createServerServices(
      serverUrl,
      createPhoneTransfers(phoneFileStore, phoneIds),
    ),
    clock: phoneClock,
    ids: phoneIds,

    sqlite: phoneSqlite,
    preferences: AsyncStorage,
    secrets: phoneSecrets,
    files: phoneFileStore,

    permissions: phonePermissions,
    mediaPicker: phoneMediaPicker,
    imageProcessor: phoneImageProcessor,
    audioPlayer: createPhoneAudioPlayer(audioSession, clickSound),
    microphone: createPhoneMicrophone(audioSession),
    spectrogramMicrophone: createPhoneSpectrogramMicrophone(audioSession),
    speech: createPhoneSpeech(audioSession),
    VideoPlayer: createVideoPlayerComponent(audioSession),

    notifications: createPhoneTimerNotifications(),
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    printer: phonePrinter,
    sharing: phoneSharing,
    documentPicker: phoneDocumentPicker,
    network: phoneNetwork,
    appState: phoneAppState,
    backButton: phoneBackButton,
    locale: phoneLocale,
    splashScreen: {hide: () => SplashScreen.hide()},
  };
}
