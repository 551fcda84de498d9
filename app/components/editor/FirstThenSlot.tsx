import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ImageEntry} from '../../domain/images';
import {spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import {AppText} from '../AppText';
import {Picture} from '../Picture';
import {PlayerCard} from '../players/PlayerCard';
import {Touchable} from '../Touchable';

interface FirstThenSlotProps {
  heading: string;
  image: ImageEntry | undefined;
  onPress: () => void;
}

export function FirstThenSlot({heading, image, onPress}: FirstThenSlotProps) {
  const {t} = useTranslation();
  const caption = image?.name ?? t('editor.choosePicture');

  return (
    <Touchable
      aria-label={`${heading}, ${caption}`}
      onPress={onPress}
      style={styles.slot}>
      <PlayerCard>
        <AppText
          variant="subtitle"
          color="accent"
          align="center"
          style={styles.text}>
          {heading}
        </AppText>
        <Picture imageId={image?.id ?? null} style={styles.picture} />
        <AppText
          weight="semibold"
          color={image ? 'text' : 'accent'}
          align="center"
          numberOfLines={2}
          style={styles.text}>
          {caption}
        </AppText>
      </PlayerCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {flex: 1},
  text: {padding: spacing.sm},
  picture: {
    flex: 1,
    padding: spacing.sm,
    backgroundColor: pictureColors.surface,
  },
});
