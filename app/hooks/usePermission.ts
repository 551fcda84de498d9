import {useEffect, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/permissions/Permissions';

/**
 * Requests a permission once, and notices when it is granted in the system
 * settings. The status is `undetermined` until the request is answered.
 */
export function usePermission(name: PermissionName): PermissionStatus {
  const {permissions, appState} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    permissions
      .requestPermission(name)
      .then(setStatus, () => setStatus('denied'));

    return appState.subscribe(async isForeground => {
      if (isForeground && (await permissions.getStatus(name)) === 'granted') {
        setStatus('granted');
      }
    });
  }, [permissions, appState, name]);

  return status;
}
