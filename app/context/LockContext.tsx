import {useMemo, type ReactNode} from 'react';

import {initialLockState, type LockState} from '../domain/lock';
import {useStoredState} from '../hooks/useStoredState';
import {createRequiredContext} from './createRequiredContext';

interface LockValue extends LockState {
  isLocked: boolean;
  updateLock: (changes: Partial<LockState>) => void;
  unlockPlayer: () => void;
}

const [LockContext, useLock] = createRequiredContext<LockValue>('LockProvider');

export {useLock};

interface LockProviderProps {
  initialState: LockState;
  children: ReactNode;
}

export function LockProvider({initialState, children}: LockProviderProps) {
  const [state, updateLock] = useStoredState('lock', initialState);
  const value = useMemo(
    () => ({
      ...state,
      isLocked: state.lockedRoutes !== null,
      updateLock,
      unlockPlayer: () =>
        updateLock({lockedRoutes: null, attempts: initialLockState.attempts}),
    }),
    [state, updateLock],
  );

  return <LockContext value={value}>{children}</LockContext>;
}
