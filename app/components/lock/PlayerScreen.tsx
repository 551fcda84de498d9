import {usePreventRemove} from '@react-navigation/native';

import {useLock} from '../../context/LockContext';
import {useIsBackLocked} from '../../hooks/useIsLinkedActivity';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {Screen, type ScreenProps} from '../Screen';
import {LockButton} from './LockButton';
import {UnlockButton} from './UnlockButton';

/**
 * The frame of a learner's screen, with the padlock. While it is locked,
 * `trailing` is hidden and the screen cannot be left.
 */
export function PlayerScreen({
  trailing,
  ...screenProps
}: Omit<ScreenProps, 'hasTabBar' | 'leading'>) {
  const {isLocked} = useLock();
  const isBackBlocked = useIsBackLocked();

  useKeepAwake();
  usePreventRemove(isBackBlocked, () => {});

  return (
    <Screen
      layout="fill"
      {...screenProps}
      leading={isBackBlocked ? 'none' : 'back'}
      trailing={
        isLocked ? (
          <UnlockButton />
        ) : (
          <>
            {trailing}
            <LockButton />
          </>
        )
      }
    />
  );
}
