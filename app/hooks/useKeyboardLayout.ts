import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

import {useIsLandscape} from './useIsLandscape';

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useKeyboardLayout() {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  const isLandscape = useIsLandscape();

  return {
    /** While it is, the keyboard covers the bottom safe-area inset. */
    isKeyboardVisible,
    /** In landscape, the keyboard leaves room for little more than the focused field. */
    isHeightLimited: isKeyboardVisible && isLandscape,
  };
}
