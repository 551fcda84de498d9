import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../app/services/permissions/Permissions';

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  /** What the user answers when an undetermined permission is requested. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<'granted' | 'denied'> {
    this.requestedNames.push(name);
    const status = this.statuses[name];
    const answer = status === 'undetermined' ? this.promptAnswer : status;
    this.statuses[name] = answer;
    return answer;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
