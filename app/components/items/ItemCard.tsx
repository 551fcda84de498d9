import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {isPlayable} from '../../domain/items';
import type {ItemSummary} from '../../domain/records';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {
  isScheduleTemplate,
  useItemNavigation,
} from '../../hooks/useItemNavigation';
import {useLearners} from '../../hooks/useLearners';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {Thumbnail} from '../Picture';
import {Touchable} from '../Touchable';
import {BasicItemMenuButton, OwnItemMenuButton} from './ItemMenuButton';

/** On a narrower window the thumbnails shrink to stay clear of the play button. */
const NARROW_WINDOW_WIDTH = 380;

interface ItemCardProps {
  item: ItemSummary;
  isBundled: boolean;
}

export function ItemCard({item, isBundled}: ItemCardProps) {
  const {t} = useTranslation();
  const {editItem, openItem} = useItemNavigation();
  const formatDate = useDateFormatter();
  const {data: learners} = useLearners();
  const thumbnailSize =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 44 : 56;
  const {title, kind, entryCount} = item;
  const isDraft = !isPlayable(kind, entryCount);

  const details = [
    isDraft && t('items.draft'),
    learners?.find(learner => learner.id === item.learnerId)?.name,
    t(`items.${kind}.entryCount`, {count: entryCount}),
    !isBundled && t('items.edited', {date: formatDate(item.updatedAt)}),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${t(isBundled ? 'items.preview' : 'items.edit', {title})}, ${details}`}
          onPress={() => (isBundled ? openItem(item) : editItem(item))}
          style={styles.summary}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="label" color="secondaryText">
            {details}
          </AppText>
          <View style={[styles.thumbnails, {minHeight: thumbnailSize}]}>
            {item.previewImageIds.map((imageId, index) => (
              <Thumbnail key={index} imageId={imageId} size={thumbnailSize} />
            ))}
          </View>
        </Touchable>
        <View style={styles.controls}>
          {isBundled ? (
            <BasicItemMenuButton item={item} />
          ) : (
            <OwnItemMenuButton item={item} />
          )}
          {!isDraft && !isScheduleTemplate(item) && (
            <IconButton
              variant="filled"
              icon={faPlay}
              label={t('items.play', {title})}
              onPress={() => openItem(item)}
            />
          )}
        </View>
      </View>
      {isBundled && (
        <Button
          variant="outline"
          icon={faPen}
          label={t('items.customize')}
          accessibilityLabel={t('items.customizeNamed', {title})}
          onPress={() => editItem(item)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md, padding: 14},
  row: {flexDirection: 'row', gap: spacing.xs},
  summary: {flex: 1},
  thumbnails: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm},
  controls: {justifyContent: 'space-between', paddingBottom: spacing.xs},
});
