import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {ImageEntry} from '../../domain/images';
import {radii, spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {ImageTile} from '../ImageTile';

interface LibraryTileProps {
  image: ImageEntry;
  /** When given, the tile is a checkbox that shows its position in this list. */
  selectedIds?: string[];
  onPress: (image: ImageEntry) => void;
}

export function LibraryTile({image, selectedIds, onPress}: LibraryTileProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const number = (selectedIds ?? []).indexOf(image.id) + 1;
  const isSelected = number > 0;

  return (
    <ImageTile
      imageId={image.id}
      caption={image.name}
      role={selectedIds ? 'checkbox' : 'button'}
      aria-checked={selectedIds && isSelected}
      accessibilityHint={
        isSelected ? t('library.picker.position', {number}) : undefined
      }
      isSelected={isSelected}
      badge={
        isSelected && (
          <View style={styles.badge}>
            <AppText
              variant="label"
              weight="bold"
              color="onFill"
              maxFontSizeMultiplier={1.3}>
              {number}
            </AppText>
          </View>
        )
      }
      onPress={() => onPress(image)}
      style={styles.tile}
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tile: {flex: 1},
    badge: {
      minWidth: 30,
      minHeight: 30,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: pictureColors.surface,
      backgroundColor: colors.fill,
    },
  });
