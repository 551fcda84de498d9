import type {PermissionResponse} from 'expo';
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import {getPermissionsAsync, requestPermissionsAsync} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus as CameraStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './Permissions';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function convertExpoResponse({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertCameraStatus(status: CameraStatus): PermissionStatus {
  if (status === RESULTS.GRANTED) {
    return 'granted';
  }
  // In react-native-permissions, DENIED means that a request is still possible.
  return status === RESULTS.DENIED ? 'undetermined' : 'denied';
}

type PermissionCall = () => Promise<PermissionStatus>;

const PERMISSION_CALLS: Record<
  PermissionName,
  {getStatus: PermissionCall; showPrompt: PermissionCall}
> = {
  microphone: {
    getStatus: () => getRecordingPermissionsAsync().then(convertExpoResponse),
    showPrompt: () =>
      requestRecordingPermissionsAsync().then(convertExpoResponse),
  },
  camera: {
    getStatus: () => check(CAMERA_PERMISSION).then(convertCameraStatus),
    showPrompt: () => request(CAMERA_PERMISSION).then(convertCameraStatus),
  },
  notifications: {
    getStatus: () => getPermissionsAsync().then(convertExpoResponse),
    showPrompt: () =>
      requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}}).then(
        convertExpoResponse,
      ),
  },
};

export const phonePermissions: Permissions = {
  getStatus: name => PERMISSION_CALLS[name].getStatus(),

  async requestPermission(name) {
    const status = await PERMISSION_CALLS[name].showPrompt();
    return status === 'granted' ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),
};
