import type {InitialState} from '@react-navigation/native';
import type {ReactNode} from 'react';

export function LockProvider({children}: {children: ReactNode}) {
  return children;
}

/** `initialNavigationState` reopens the locked player after a relaunch. */
export function useLock(): {
  isLocked: boolean;
  initialNavigationState?: InitialState;
} {
  return {isLocked: false};
}
