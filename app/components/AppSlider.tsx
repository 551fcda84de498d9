import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {touchSizes} from '../styles/metrics';

export interface AppSliderProps {
  label: string;
  /** `value` with its unit, as announced. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** The thumb stops at these values; they default to the ends of the track. */
  lowerLimit?: number;
  upperLimit?: number;
  /** Whether a tap on the track moves the thumb there on iOS, as it does on Android. */
  tapToSeek?: boolean;
  disabled?: boolean;
  onChange?: (value: number) => void;
  /** Called when the thumb is released, and after each change by a screen reader. */
  onComplete?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function AppSlider({
  label,
  valueText,
  minimum,
  maximum,
  onChange,
  onComplete,
  style,
  ...sliderProps
}: AppSliderProps) {
  const {colors} = useTheme();
  const isDragging = useRef(false);

  return (
    <Slider
      {...sliderProps}
      // The native slider does not read aria-* props.
      accessibilityLabel={label}
      accessibilityValue={{text: valueText}}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={sliderProps.value}
      minimumValue={minimum}
      maximumValue={maximum}
      onSlidingStart={() => {
        isDragging.current = true;
      }}
      onValueChange={value => {
        onChange?.(value);
        // TalkBack changes the value without starting or completing a slide.
        if (!isDragging.current) {
          onComplete?.(value);
        }
      }}
      onSlidingComplete={value => {
        isDragging.current = false;
        onComplete?.(value);
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({slider: {height: touchSizes.header}});
