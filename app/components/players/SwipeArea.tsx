import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the next page, and -1 for one to the previous page. */
  onSwipe: (offset: -1 | 1) => void;
  children: ReactNode;
}

export function SwipeArea({onSwipe, children}: SwipeAreaProps) {
  const pan = usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.area}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
