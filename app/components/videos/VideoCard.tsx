import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {formatClipLength} from '../../domain/duration';
import type {VideoEntry} from '../../domain/videos';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import {areaColors} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {VideoMenuButton} from './VideoMenuButton';

export function VideoCard({video}: {video: VideoEntry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {id, title, isBundled, poster} = video;
  const length = formatClipLength(Math.max(1, Math.round(video.durationSec)));
  const details = isBundled ? t('videos.animationDetails', {length}) : length;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('videos.play', {title, details})}
        onPress={() => navigation.navigate('VideoPlayer', {videoId: id})}
        style={styles.button}>
        <View style={styles.poster}>
          <Image
            source={poster}
            recyclingKey={id}
            accessibilityLabel=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.playBadge}>
            <Icon icon={faPlay} size={11} color="onFill" />
          </View>
        </View>
        <View style={[styles.details, !isBundled && styles.detailsBesideMenu]}>
          <AppText variant="label" weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
        </View>
      </Touchable>
      {!isBundled && (
        <View style={styles.menu}>
          <VideoMenuButton video={video} />
        </View>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {...createCardSurface(theme), flex: 1, overflow: 'hidden'},
    button: {flexGrow: 1},
    poster: {aspectRatio: 16 / 9, backgroundColor: areaColors.videos.surface},
    playBadge: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: theme.colors.fill,
    },
    details: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
    detailsBesideMenu: {paddingRight: touchSizes.standard - spacing.sm},
    menu: {position: 'absolute', right: -spacing.xs, bottom: spacing.xs},
  });
