import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useStyles, useTheme} from '../../context/ThemeContext';
import type {WebImage} from '../../services/imageSearch/ImageSearch';
import {radii, spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ImageOrPlaceholder} from '../Picture';
import {Touchable} from '../Touchable';

interface WebImageTileProps {
  image: WebImage;
  isAdding: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function WebImageTile({
  image,
  isAdding,
  disabled,
  onPress,
}: WebImageTileProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {name, attribution, thumbUrl} = image;

  return (
    <Touchable
      aria-label={t('webSearch.add', {name, attribution})}
      aria-busy={isAdding}
      disabled={disabled}
      onPress={onPress}
      style={styles.tile}>
      <View aria-hidden style={styles.picture}>
        <ImageOrPlaceholder source={thumbUrl} placeholderSize={32} />
        <View style={styles.badge}>
          {isAdding ? (
            <ActivityIndicator color={colors.onFill} />
          ) : (
            <Icon icon={faPlus} size={13} color="onFill" />
          )}
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="label" weight="medium" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {attribution}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    tile: {...createCardSurface(theme), flexGrow: 1, overflow: 'hidden'},
    picture: {
      height: 124,
      padding: spacing.md,
      backgroundColor: pictureColors.surface,
    },
    badge: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: theme.colors.fill,
    },
    caption: {
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
  });
