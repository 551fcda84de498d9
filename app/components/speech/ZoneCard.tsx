import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '../../context/ThemeContext';
import {ZONE_SHARES, type VolumeZone} from '../../domain/speech/volume';
import {useIsTablet} from '../../hooks/useIsTablet';
import {radii, spacing, TRANSITION_MS} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Picture} from '../Picture';

export const zoneStyles = {
  tooLoud: {imageId: 'lion', color: 'danger'},
  justRight: {imageId: 'cat', color: 'success'},
  tooQuiet: {imageId: 'mouse', color: 'accent'},
} as const;

interface ZoneCardProps {
  zone: VolumeZone;
  /** While this is null, the middle card reads "Listening". */
  currentZone: VolumeZone | null;
}

export function ZoneCard({zone, currentZone}: ZoneCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isTablet = useIsTablet();
  const isMiddle = zone === 'justRight';
  const standardVariant = isMiddle ? 'title' : 'subtitle';
  const isListening = isMiddle && currentZone === null;
  const isCurrent = zone === currentZone;
  const isStatus = isCurrent || isListening;
  const {imageId} = zoneStyles[zone];
  const color = isListening ? 'secondaryText' : zoneStyles[zone].color;

  const pictureStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent ? 1 : 0.6, {duration: TRANSITION_MS}),
    transform: [
      {scale: withTiming(isCurrent ? 1 : 0.75, {duration: TRANSITION_MS})},
    ],
  }));

  return (
    <View style={[styles.cell, {flex: ZONE_SHARES[zone]}]}>
      <View
        style={[
          styles.card,
          isMiddle && styles.stackedCard,
          {
            backgroundColor: `${colors[color]}1a`,
            borderColor: isCurrent ? colors[color] : 'transparent',
          },
        ]}>
        <Animated.View
          style={[
            isMiddle ? styles.topPicture : styles.sidePicture,
            pictureStyle,
          ]}>
          <Picture imageId={imageId} style={styles.picture} />
        </Animated.View>
        <AppText
          role={isStatus ? 'status' : undefined}
          aria-hidden={!isStatus}
          variant={isTablet ? 'heading' : standardVariant}
          weight={isCurrent ? 'bold' : 'medium'}
          color={isCurrent ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {isListening
            ? t('speech.listening')
            : t(`speech.volume.zones.${zone}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexBasis: 0},
  card: {
    position: 'absolute',
    inset: 0,
    marginVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 4,
  },
  stackedCard: {flexDirection: 'column', gap: 0, padding: spacing.sm},
  topPicture: {flex: 1, alignSelf: 'stretch'},
  sidePicture: {width: '34%', alignSelf: 'stretch'},
  picture: {flex: 1},
  label: {flexShrink: 1},
});
