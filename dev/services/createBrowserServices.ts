import AsyncStorage from '@react-native-async-storage/async-storage';

import {resolveServerUrl} from '../../app/config/serverUrl';
import {createServerServices} from '../../app/services/api/createServerServices';
import {createPhoneSpeech} from '../../app/services/audio/phoneSpeech';
import * as device from '../../app/services/device/phoneDevice';
import type {Services} from '../../app/services/Services';
import {phoneSqlite} from '../../app/services/sqlite/phoneSqlite';
import {createVideoPlayerComponent} from '../../app/services/video/createVideoPlayerComponent';
import clickSound from '../../assets/sounds/click.wav';
import {createBrowserAudioPlayer} from './browserAudioPlayer';
import {createBrowserBackButton} from './browserBackButton';
import {createBrowserPrinter, createBrowserSharing} from './browserDocuments';
import {createBrowserFileStore} from './browserFileStore';
import {createBrowserImageProcessor} from './browserImageProcessor';
import {createBrowserMicrophone} from './browserMicrophone';
import {browserPermissions} from './browserPermissions';
import {browserDocumentPicker, browserMediaPicker} from './browserPickers';
import {createFetchTransfers} from './createFetchTransfers';
import {previewLog} from './previewLog';

/** A browser has no audio session to wait for or restore. */
const audioSession = {waitUntilIdle: async () => {}, restorePlaybackMode() {}};

/** The phone's adapter wherever its library runs in a browser, else a stand-in. */
export async function createBrowserServices(): Promise<Services> {
  const files = await createBrowserFileStore();
  const serverUrl = resolveServerUrl(
    new URLSearchParams(location.search).get('serverUrl') ??
      process.env.EXPO_PUBLIC_SERVER_URL,
    location.host,
  );

  return {
    ...createServerServices(serverUrl, createFetchTransfers(files, fetch)),
    clock: device.phoneClock,
    ids: device.phoneIds,

    sqlite: phoneSqlite,
    preferences: AsyncStorage,
    secrets: {
      getItem: key => AsyncStorage.getItem(`secret.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secret.${key}`, value),
      removeItem: key => AsyncStorage.removeItem(`secret.${key}`),
    },
    files,

    permissions: browserPermissions,
    mediaPicker: browserMediaPicker,
    imageProcessor: createBrowserImageProcessor(files),
    audioPlayer: createBrowserAudioPlayer(clickSound),
    microphone: createBrowserMicrophone(48_000),
    spectrogramMicrophone: createBrowserMicrophone(16_000),
    speech: createPhoneSpeech(audioSession),
    VideoPlayer: createVideoPlayerComponent(audioSession),

    notifications: {
      async scheduleNotification(notification) {
        previewLog.pendingNotification = notification;
      },
      async cancelNotification() {
        previewLog.pendingNotification = null;
      },
    },
    haptics: {playTap() {}, playAlert() {}},
    keepAwake: device.phoneKeepAwake,
    printer: createBrowserPrinter(files),
    sharing: createBrowserSharing(files),
    documentPicker: browserDocumentPicker,
    network: device.phoneNetwork,
    appState: device.phoneAppState,
    backButton: createBrowserBackButton(),
    locale: device.phoneLocale,
    splashScreen: {hide() {}},
  };
}
