import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';

import {OverlayHost} from '../components/Overlay';
import {useIsBackLocked} from '../hooks/useIsLinkedActivity';

/** Gives each route its own overlays, so that a dialog stays with its screen. */
export function ScreenLayout({children}: {children: ReactNode}) {
  const navigation = useNavigation();
  const isBackLocked = useIsBackLocked();
  const [hasOverlay, setHasOverlay] = useState(false);

  // The iOS edge swipe would remove the screen together with a dialog's unsaved input.
  const gestureEnabled = !hasOverlay && !isBackLocked;
  useEffect(
    () => navigation.setOptions({gestureEnabled}),
    [navigation, gestureEnabled],
  );

  return (
    <OverlayHost isActive={useIsFocused()} onOpenChange={setHasOverlay}>
      {children}
    </OverlayHost>
  );
}
