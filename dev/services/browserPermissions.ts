import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../app/services/permissions/Permissions';
import {previewLog} from './previewLog';

/** The preview takes photos through a file chooser and posts no notification. */
const isAlwaysGranted = (name: PermissionName) => name !== 'microphone';

let microphoneAnswer: 'granted' | 'denied' | null = null;

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (isAlwaysGranted(name)) {
    return 'granted';
  }
  const {state} = await navigator.permissions.query({name: 'microphone'});
  // Chromium's flags answer the prompt without changing the stored state.
  return state === 'prompt' ? (microphoneAnswer ?? 'undetermined') : state;
}

export const browserPermissions: Permissions = {
  getStatus,

  async requestPermission(name) {
    if (isAlwaysGranted(name)) {
      return 'granted';
    }
    try {
      const mediaStream = await navigator.mediaDevices.getUserMedia({
        audio: true,
      });
      mediaStream.getTracks().forEach(track => track.stop());
      microphoneAnswer = 'granted';
    } catch {
      microphoneAnswer = 'denied';
    }
    return microphoneAnswer;
  },

  async openSettings() {
    previewLog.openSettingsCount += 1;
    console.info('Change the permission in the site settings of the browser.');
  },
};
