import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {ImageDetailData} from '../../hooks/useImageDetail';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Picture} from '../Picture';
import {ImageFactsCard} from './ImageFactsCard';
import {ImageTagsCard} from './ImageTagsCard';
import {DeleteImageButton, EditImageButtons} from './OwnImageActions';

/** The picture's share of the window's height. */
const PICTURE_HEIGHT_RATIOS = {portrait: 0.27, landscape: 0.45};

export function ImageDetail({image, asset, usageCount}: ImageDetailData) {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const pictureHeight =
    useWindowDimensions().height *
    PICTURE_HEIGHT_RATIOS[isLandscape ? 'landscape' : 'portrait'];
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];

  return (
    <View style={[styles.column, isLandscape && styles.landscape]}>
      <View style={columnStyle}>
        <View style={styles.card}>
          <Picture
            imageId={image.id}
            style={[styles.picture, {height: pictureHeight}]}
          />
          <AppText
            role="heading"
            variant="subtitle"
            align="center"
            style={styles.name}>
            {image.name}
          </AppText>
        </View>
        {asset && <EditImageButtons asset={asset} />}
      </View>
      <View style={columnStyle}>
        <ImageTagsCard image={image} />
        <ImageFactsCard
          asset={asset}
          attribution={image.attribution}
          usageCount={usageCount}
        />
        {asset && <DeleteImageButton asset={asset} usageCount={usageCount} />}
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    column: {gap: spacing.md},
    landscape: {flexDirection: 'row'},
    landscapeColumn: {flex: 1},
    card: {...createCardSurface(theme), overflow: 'hidden'},
    picture: {padding: spacing.md, backgroundColor: pictureColors.surface},
    name: {
      padding: spacing.md,
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
  });
