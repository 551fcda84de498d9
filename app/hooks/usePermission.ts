import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/permissions/Permissions';

/**
 * A permission's status, which follows a grant in the system settings. It is
 * `denied` only after a request, since Android reveals a denial in no other way.
 */
export function usePermissionStatus(name: PermissionName) {
  const {permissions, appState} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const detectGrant = async (isForeground: boolean) => {
      if (isForeground && (await permissions.getStatus(name)) === 'granted') {
        setStatus('granted');
      }
    };
    detectGrant(true);
    return appState.subscribe(detectGrant);
  }, [permissions, appState, name]);

  const requestPermission = useCallback(() => {
    permissions
      .requestPermission(name)
      .then(setStatus, () => setStatus('denied'));
  }, [permissions, name]);

  return {status, requestPermission};
}

/** Requests a permission once. The status is `undetermined` until it is answered. */
export function usePermission(name: PermissionName): PermissionStatus {
  const {status, requestPermission} = usePermissionStatus(name);
  useEffect(() => requestPermission(), [requestPermission]);
  return status;
}
