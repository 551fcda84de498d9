import type {ReactNode} from 'react';

import {OverlayHost} from '../components/Overlay';
import {SaveFailureNotifier} from '../components/SaveFailureNotifier';
import {useStartup} from '../hooks/useStartup';
import {BackupProvider} from './BackupContext';
import {DialogProvider} from './DialogContext';
import {LockProvider} from './LockContext';
import {PreferencesProvider} from './PreferencesContext';
import {QueryProvider} from './QueryProvider';
import {RepositoriesContext} from './RepositoriesContext';
import {ThemeProvider} from './ThemeContext';
import {TimerProvider} from './TimerContext';
import {ToastProvider} from './ToastContext';

export function AppProviders({children}: {children: ReactNode}) {
  const startup = useStartup();

  if (startup === null) {
    // The splash screen is still showing.
    return null;
  }
  return (
    <RepositoriesContext value={startup.repositories}>
      <QueryProvider>
        <PreferencesProvider initialState={startup.preferences}>
          <ThemeProvider>
            <ToastProvider>
              <OverlayHost>
                <DialogProvider>
                  <SaveFailureNotifier />
                  <LockProvider initialState={startup.lock}>
                    <TimerProvider initialState={startup.timer}>
                      <BackupProvider>{children}</BackupProvider>
                    </TimerProvider>
                  </LockProvider>
                </DialogProvider>
              </OverlayHost>
            </ToastProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </QueryProvider>
    </RepositoriesContext>
  );
}
