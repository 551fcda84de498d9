import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {splitIntoChunks} from '../../domain/chunks';
import type {VideoEntry} from '../../domain/videos';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {VideoCard} from './VideoCard';

const MIN_CARD_WIDTH = 190;

/** A section's heading, or a row of cards. */
type ListItem = string | VideoEntry[];

interface VideoListProps {
  videos: VideoEntry[];
  header: ReactElement | null;
}

export function VideoList({videos, header}: VideoListProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  // Large text needs the whole width of a phone.
  const minColumnCount = fontScale > 1.4 ? 1 : 2;
  const columnCount = Math.max(
    minColumnCount,
    Math.floor(width / (MIN_CARD_WIDTH * fontScale)),
  );

  const buildSection = (heading: string, isBundled: boolean): ListItem[] => {
    const rows = splitIntoChunks(
      videos.filter(video => video.isBundled === isBundled),
      columnCount,
    );
    return rows.length > 0 ? [heading, ...rows] : [];
  };

  return (
    <FlashList
      data={[
        ...buildSection(t('videos.own'), false),
        ...buildSection(t('videos.bundled'), true),
      ]}
      keyExtractor={item => (typeof item === 'string' ? item : item[0].id)}
      getItemType={item => typeof item}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <AppText role="heading" variant="subtitle" style={styles.heading}>
            {item}
          </AppText>
        ) : (
          <View style={styles.row}>
            {item.map(video => (
              <View
                key={video.id}
                style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                <VideoCard video={video} />
              </View>
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', marginHorizontal: -spacing.md / 2},
  cell: {padding: spacing.md / 2},
});
