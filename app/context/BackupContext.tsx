import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createBackupManager,
  type BackupManager,
} from '../services/backup/backupManager';
import {createRequiredContext} from './createRequiredContext';
import {useRepositories} from './RepositoriesContext';
import {useServices} from './ServicesContext';

const [BackupContext, useBackupManager] = createRequiredContext<BackupManager>(
  'BackupProvider with a server address',
);

export {useBackupManager};

export function useBackupStatus() {
  const manager = useBackupManager();
  return useSyncExternalStore(manager.subscribe, manager.getStatus);
}

/**
 * Keeps the queued job running on every screen, and renders nothing of it. In a
 * build without a server it provides nothing.
 */
export function BackupProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const services = useServices();
  const repositories = useRepositories();
  const queryClient = useQueryClient();
  const [manager] = useState(() =>
    services.serverUrl === null
      ? null
      : createBackupManager(services.serverUrl, {
          services,
          repositories,
          copySuffix: t('items.copySuffix'),
          onLibraryChanged: () => void queryClient.invalidateQueries(),
        }),
  );

  useEffect(() => {
    manager
      ?.start()
      .catch(error => console.warn('Loading the session failed.', error));
    return () => void manager?.stop();
  }, [manager]);

  return manager ? (
    <BackupContext value={manager}>{children}</BackupContext>
  ) : (
    children
  );
}
