import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {touchSizes} from '../styles/metrics';
import {AppText} from './AppText';
import {Row} from './Row';

interface SliderRowProps {
  label: string;
  /** `value` with its unit, as shown and announced. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** The thumb stops at these values; they default to the ends of the track. */
  lowerLimit?: number;
  upperLimit?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
  /** Called when the thumb is released. */
  onComplete?: (value: number) => void;
}

export function SliderRow({
  label,
  valueText,
  minimum,
  maximum,
  onChange,
  onComplete,
  ...sliderProps
}: SliderRowProps) {
  const {colors} = useTheme();

  return (
    <View>
      <Row>
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" weight="semibold" color="secondaryText">
          {valueText}
        </AppText>
      </Row>
      <Slider
        {...sliderProps}
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueText}
        minimumValue={minimum}
        maximumValue={maximum}
        onValueChange={onChange}
        onSlidingComplete={onComplete}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  slider: {height: touchSizes.header},
});
