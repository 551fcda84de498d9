import type {Services} from '../../app/services/Services';
import {BackHandlerStack} from '../../dev/services/BackHandlerStack';
import {createFetchTransfers} from '../../dev/services/createFetchTransfers';
import {createFakeVideoPlayer} from './createFakeVideoPlayer';
import {createFetchAdapter} from './createFetchAdapter';
import {FakeAudioPlayer, FakeMicrophone, FakeSpeech} from './fakeAudio';
import {FakeClock} from './FakeClock';
import {
  FakeAppState,
  FakeHaptics,
  FakeKeepAwake,
  FakeNetwork,
} from './fakeDevice';
import {FakeDisk} from './FakeDisk';
import {FakeDocumentPicker, FakePrinter, FakeSharing} from './fakeDocuments';
import {FakeFileStore} from './FakeFileStore';
import {FakeImageSearch} from './FakeImageSearch';
import {FakeKeyValueStore} from './FakeKeyValueStore';
import {FakeImageProcessor, FakeMediaPicker} from './fakeMedia';
import {FakePermissions} from './FakePermissions';
import {FakeSqlite} from './FakeSqlite';
import {FakeTimerNotifications} from './FakeTimerNotifications';

export type FakeServices = ReturnType<typeof createFakeServices>;

interface FakeServicesOptions {
  serverUrl?: string | null;
  /** Give each simulated device its own prefix, so that their ids differ. */
  idPrefix?: string;
  regionCode?: string | null;
  /** Answers `httpAdapter` and `transfers`. The default reaches only the server at `serverUrl`. */
  sendRequest?: (url: string, init: RequestInit) => Promise<Response>;
}

/**
 * One simulated device. Rendering the app again with the same object simulates
 * a relaunch.
 */
export function createFakeServices({
  serverUrl = null,
  idPrefix = 'id',
  regionCode = 'US',
  sendRequest = createServerFetch(serverUrl),
}: FakeServicesOptions = {}) {
  const disk = new FakeDisk();
  const files = new FakeFileStore(disk);
  const network = new FakeNetwork();
  const {VideoPlayer, video} = createFakeVideoPlayer();
  let idCount = 0;

  async function sendRequestIfOnline(url: string, init: RequestInit) {
    if (!(await network.isOnline())) {
      throw new Error(`Cannot request ${url}: the network is offline`);
    }
    return sendRequest(url, init);
  }

  const services = {
    serverUrl,
    clock: new FakeClock(),
    ids: {createId: () => `${idPrefix}-${++idCount}`},
    sqlite: new FakeSqlite(disk),
    preferences: new FakeKeyValueStore(),
    secrets: new FakeKeyValueStore(),
    files,
    httpAdapter: createFetchAdapter(sendRequestIfOnline),
    transfers: createFetchTransfers(files, sendRequestIfOnline),
    imageSearch: new FakeImageSearch(files, network),
    permissions: new FakePermissions(),
    mediaPicker: new FakeMediaPicker(files),
    imageProcessor: new FakeImageProcessor(files),
    audioPlayer: new FakeAudioPlayer(),
    microphone: new FakeMicrophone(48_000),
    spectrogramMicrophone: new FakeMicrophone(16_000),
    speech: new FakeSpeech(),
    VideoPlayer,
    notifications: new FakeTimerNotifications(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    printer: new FakePrinter(files),
    sharing: new FakeSharing(files),
    documentPicker: new FakeDocumentPicker(files),
    network,
    appState: new FakeAppState(),
    backButton: new BackHandlerStack(),
    locale: {getRegionCode: () => regionCode},
    splashScreen: {
      isHidden: false,
      hide() {
        this.isHidden = true;
      },
    },
  };

  return {...(services satisfies Services), disk, video};
}

function createServerFetch(serverUrl: string | null) {
  return async (url: string, init: RequestInit): Promise<Response> => {
    if (serverUrl === null || !url.startsWith(`${serverUrl}/`)) {
      throw new Error(`Cannot request ${url}: serverUrl is ${serverUrl}`);
    }
    return fetch(url, init);
  };
}
