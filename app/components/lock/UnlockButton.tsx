import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useLock} from '../../context/LockContext';
import {useToast} from '../../context/ToastContext';
import {UNLOCK_HOLD_MS} from '../../domain/lock';
import {radii, touchSizes} from '../../styles/metrics';
import {Icon} from '../Icon';
import {PasscodeDialog} from './PasscodeDialog';

/** The closed padlock. Holding it unlocks, or asks for the passcode if one is set. */
export function UnlockButton() {
  const {t} = useTranslation();
  const {isPasscodeSet, unlockPlayer} = useLock();
  const showToast = useToast();
  const [isAskingPasscode, setIsAskingPasscode] = useState(false);
  const holdRatio = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scale: holdRatio.get()}],
  }));

  const requestUnlock = () =>
    isPasscodeSet ? setIsAskingPasscode(true) : unlockPlayer();

  // The fill shows how long is left to hold, so Reduce Motion does not skip it.
  const startFill = () =>
    holdRatio.set(
      withTiming(1, {
        duration: UNLOCK_HOLD_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('lock.unlock')}
        accessibilityHint={t('lock.holdHint')}
        accessibilityActions={[{name: 'unlock', label: t('lock.unlock')}]}
        onAccessibilityAction={requestUnlock}
        delayLongPress={UNLOCK_HOLD_MS}
        onLongPress={requestUnlock}
        onPress={() => showToast(t('lock.holdHint'))}
        onPressIn={startFill}
        onPressOut={() => holdRatio.set(0)}
        style={styles.button}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <Icon icon={faLock} size={19} color="onFill" />
      </Pressable>
      {isAskingPasscode && (
        <PasscodeDialog onClose={() => setIsAskingPasscode(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSizes.standard,
    height: touchSizes.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Wider than the button, so that it shows around the finger.
  fill: {
    position: 'absolute',
    inset: -16,
    borderRadius: radii.round,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
});
