import {ScrollView, StyleSheet, View} from 'react-native';

import type {Entry} from '../../domain/records';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import {areaColors} from '../../styles/palettes';
import {AppText} from '../AppText';
import {Picture} from '../Picture';
import {PlayerCard} from './PlayerCard';

/** A page with more characters than this is set in smaller type. */
const SHORT_TEXT_LENGTH = 160;

export function StoryPageCard({
  text,
  imageId,
}: Pick<Entry, 'text' | 'imageId'>) {
  const isLandscape = useIsLandscape();
  const hasPicture = imageId !== null;

  return (
    <PlayerCard>
      <View style={styles.strip} />
      <View style={[styles.page, isLandscape && styles.landscapePage]}>
        {hasPicture && <Picture imageId={imageId} style={styles.picture} />}
        {text !== '' && (
          <ScrollView
            tabIndex={0}
            style={
              hasPicture && !isLandscape
                ? styles.textUnderPicture
                : styles.fullText
            }
            contentContainerStyle={styles.textContent}>
            <AppText
              variant={text.length > SHORT_TEXT_LENGTH ? 'subtitle' : 'title'}
              weight="medium">
              {text}
            </AppText>
          </ScrollView>
        )}
      </View>
    </PlayerCard>
  );
}

const styles = StyleSheet.create({
  strip: {height: 5, backgroundColor: areaColors.stories.strip},
  page: {flex: 1},
  landscapePage: {flexDirection: 'row'},
  picture: {
    flex: 1,
    padding: spacing.lg,
    backgroundColor: areaColors.stories.surface,
  },
  textUnderPicture: {flexGrow: 0, minHeight: '32%', maxHeight: '60%'},
  fullText: {flex: 1},
  textContent: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
