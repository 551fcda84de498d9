import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {OverlayHost} from '../components/Overlay';

/** Gives each route its own overlays, so that a dialog stays with its screen. */
export function ScreenLayout({children}: {children: ReactNode}) {
  return <OverlayHost isActive={useIsFocused()}>{children}</OverlayHost>;
}
