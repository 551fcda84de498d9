import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

import type {AudioPlayer} from './audio/AudioPlayer';
import type {Microphone} from './audio/Microphone';
import type {Speech} from './audio/Speech';
import type {
  AppState,
  BackButton,
  Clock,
  Haptics,
  Ids,
  KeepAwake,
  Locale,
  Network,
  SplashScreen,
} from './device/Device';
import type {DocumentPicker, Printer, Sharing} from './documents/Documents';
import type {FileStore} from './files/FileStore';
import type {ImageSearch} from './imageSearch/ImageSearch';
import type {ImageProcessor} from './media/ImageProcessor';
import type {MediaPicker} from './media/MediaPicker';
import type {TimerNotifications} from './notifications/TimerNotifications';
import type {Permissions} from './permissions/Permissions';
import type {Sqlite} from './sqlite/Sqlite';
import type {KeyValueStore} from './storage/KeyValueStore';
import type {Transfers} from './transfers/Transfers';
import type {VideoPlayerProps} from './video/VideoPlayerProps';

/** Every device capability that the app uses. The entry point passes it to `App`. */
export interface Services {
  /** The server's base URL without a trailing slash, or null if the build has none. */
  serverUrl: string | null;
  clock: Clock;
  ids: Ids;

  sqlite: Sqlite;
  preferences: KeyValueStore;
  /** The keychain. */
  secrets: KeyValueStore;
  files: FileStore;
  /** Sends the API client's requests. Files go through `transfers`. */
  httpAdapter: AxiosAdapter;
  transfers: Transfers;
  /** Null if the build has no server. */
  imageSearch: ImageSearch | null;

  permissions: Permissions;
  mediaPicker: MediaPicker;
  imageProcessor: ImageProcessor;
  audioPlayer: AudioPlayer;
  /** Unprocessed input, for loudness and recordings. */
  microphone: Microphone;
  /** Input at 16 kHz with the system's voice processing, unfit for loudness. */
  spectrogramMicrophone: Microphone;
  speech: Speech;
  VideoPlayer: ComponentType<VideoPlayerProps>;

  notifications: TimerNotifications;
  haptics: Haptics;
  keepAwake: KeepAwake;
  printer: Printer;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  network: Network;
  appState: AppState;
  backButton: BackButton;
  locale: Locale;
  splashScreen: SplashScreen;
}
