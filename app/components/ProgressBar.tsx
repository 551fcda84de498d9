import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {radii} from '../styles/metrics';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  color?: 'success' | 'accent';
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  ratio,
  label,
  color = 'success',
  style,
}: ProgressBarProps) {
  const {colors} = useTheme();
  const percent = Math.round(ratio * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: `${colors.outline}40`}, style]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radii.round, overflow: 'hidden'},
  bar: {height: '100%', borderRadius: radii.round},
});
