import {useIsFocused} from '@react-navigation/native';

import {useIsForeground} from './useIsForeground';

/** Whether this screen is the top one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
