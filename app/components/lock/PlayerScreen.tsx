import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';

import {useLock} from '../../context/LockContext';
import {useIsLinkedActivity} from '../../hooks/useIsLinkedActivity';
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
  const navigation = useNavigation();
  const {isLocked} = useLock();
  const isLinked = useIsLinkedActivity();
  const isBackBlocked = isLocked && !isLinked;

  useKeepAwake();
  usePreventRemove(isBackBlocked, () => {});
  useEffect(
    () => navigation.setOptions({gestureEnabled: !isBackBlocked}),
    [navigation, isBackBlocked],
  );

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
