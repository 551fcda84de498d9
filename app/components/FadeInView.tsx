import type {ViewProps} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {TRANSITION_MS} from '../styles/metrics';

const fadeIn = {
  animationName: {from: {opacity: 0}},
  animationDuration: TRANSITION_MS,
};

/** Fades in when it mounts, unless Reduce Motion is on. */
export function FadeInView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={[style, !isMotionReduced && fadeIn]}>
      {children}
    </Animated.View>
  );
}
