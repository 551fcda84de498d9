import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useStyles, useTheme} from '../../context/ThemeContext';
import {ZONE_SHARES} from '../../domain/speech/volume';
import {
  useVolumeFeedback,
  type VolumeFeedbackOptions,
} from '../../hooks/speech/useVolumeFeedback';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {Card} from '../Card';
import {ZoneCard, zoneStyles} from './ZoneCard';

const ZONES_FROM_TOP = ['tooLoud', 'justRight', 'tooQuiet'] as const;

/** The live level as a bar, beside the three zones. */
export function VolumeMeter(props: VolumeFeedbackOptions) {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const {zone: currentZone, meterRatio} = useVolumeFeedback(props);
  const fillColor =
    colors[currentZone ? zoneStyles[currentZone].color : 'outline'];

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateY: `${100 * (1 - meterRatio.get())}%`}],
  }));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.track}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: fillColor},
            fillStyle,
          ]}
        />
        <View style={[styles.tick, {top: `${100 * ZONE_SHARES.tooLoud}%`}]} />
        <View
          style={[styles.tick, {top: `${100 * (1 - ZONE_SHARES.tooQuiet)}%`}]}
        />
      </View>
      <View style={styles.zones}>
        {ZONES_FROM_TOP.map(zone => (
          <ZoneCard key={zone} zone={zone} currentZone={currentZone} />
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flex: 1, flexDirection: 'row', padding: spacing.md},
    track: {
      width: '16%',
      maxWidth: 80,
      overflow: 'hidden',
      borderRadius: radii.round,
      backgroundColor: `${colors.outline}33`,
    },
    tick: {
      position: 'absolute',
      width: '100%',
      height: 4,
      marginTop: -2,
      backgroundColor: colors.card,
    },
    zones: {flex: 1},
  });
