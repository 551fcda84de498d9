import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {spacing} from '../styles/metrics';
import {areaColors, pictureColors, type Area} from '../styles/palettes';
import {createCardSurface} from '../styles/surfaces';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Picture} from './Picture';
import {Touchable, type TouchableProps} from './Touchable';

interface ImageTileProps extends Omit<TouchableProps, 'children'> {
  imageId: string | null;
  caption: string;
  /** Adds the area's strip and tinted surface, and a larger caption. */
  area?: Area;
  isSelected?: boolean;
  /** Drawn over the top right corner. */
  badge?: ReactNode;
}

/** A picture over a caption band. The picture fills the height that `style` gives the tile. */
export function ImageTile({
  imageId,
  caption,
  area,
  isSelected = false,
  badge,
  style,
  ...touchableProps
}: ImageTileProps) {
  const styles = useStyles(createStyles);
  const colors = area && areaColors[area];

  return (
    <Touchable
      aria-label={caption}
      {...touchableProps}
      style={[styles.tile, style]}>
      {colors && (
        <View style={[styles.strip, {backgroundColor: colors.strip}]} />
      )}
      <Picture
        imageId={imageId}
        isThumbnail
        placeholderSize={32}
        style={[
          styles.picture,
          colors && [styles.areaPicture, {backgroundColor: colors.surface}],
          isSelected && styles.selectedPicture,
        ]}
      />
      <AppText
        variant={area ? 'button' : 'caption'}
        weight={area ? 'semibold' : 'medium'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.caption}>
        {caption}
      </AppText>
      {isSelected && <View style={styles.selectionBorder} />}
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const createStyles = (theme: Theme) => {
  const surface = createCardSurface(theme);
  return StyleSheet.create({
    tile: {...surface, overflow: 'hidden'},
    strip: {height: 5},
    picture: {
      flex: 1,
      padding: spacing.sm,
      backgroundColor: pictureColors.surface,
    },
    areaPicture: {padding: spacing.md},
    selectedPicture: {backgroundColor: pictureColors.selected},
    caption: {
      paddingVertical: 6,
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
    selectionBorder: {
      position: 'absolute',
      inset: 0,
      borderRadius: surface.borderRadius - surface.borderWidth,
      borderWidth: 3,
      borderColor: theme.colors.accent,
    },
    badge: {position: 'absolute', top: 6, right: 6},
  });
};
