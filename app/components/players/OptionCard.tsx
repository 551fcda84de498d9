import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {Entry} from '../../domain/records';
import {useEntryName} from '../../hooks/useEntryName';
import {radii, spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import type {Theme} from '../../styles/theme';
import {Icon} from '../Icon';
import {Picture} from '../Picture';
import {Touchable} from '../Touchable';
import type {CellSize} from './FillGrid';
import {FittedCaption} from './FittedCaption';
import {PlayerCard} from './PlayerCard';

const labelVariants = {
  narrow: 'label',
  standard: 'subtitle',
  wide: 'title',
} as const;

interface OptionCardProps {
  option: Entry;
  index: number;
  state: 'neutral' | 'chosen' | 'dimmed';
  size: CellSize;
  onPress: () => void;
}

export function OptionCard({
  option,
  index,
  state,
  size,
  onPress,
}: OptionCardProps) {
  const styles = useStyles(createStyles);
  const name = useEntryName('board', option.text, index);
  const isChosen = state === 'chosen';
  const isDimmed = state === 'dimmed';

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.button}>
      <PlayerCard highlightWidth={isChosen ? 6 : 0}>
        {/* Only the picture fades, so that a dimmed option's label stays readable. */}
        <View
          testID="option-picture"
          style={[
            styles.area,
            isChosen && styles.chosenArea,
            isDimmed && styles.dimmedArea,
          ]}>
          <Picture
            imageId={option.imageId}
            style={[styles.picture, size === 'narrow' && styles.narrowPicture]}
          />
        </View>
        {option.text !== '' && (
          <FittedCaption
            variant={labelVariants[size]}
            color={isDimmed ? 'secondaryText' : 'text'}
            weight={isDimmed ? 'regular' : 'semibold'}
            align="center"
            numberOfLines={size === 'narrow' ? 2 : 4}
            style={styles.label}>
            {option.text}
          </FittedCaption>
        )}
        {isChosen && (
          <View style={styles.badge}>
            <Icon icon={faCheck} size={16} color="onFill" />
          </View>
        )}
      </PlayerCard>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {flex: 1},
    area: {
      flex: 1,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: pictureColors.surface,
    },
    chosenArea: {backgroundColor: pictureColors.selected},
    dimmedArea: {opacity: 0.35},
    picture: {flex: 1, padding: spacing.md},
    narrowPicture: {padding: 6},
    label: {margin: spacing.sm},
    badge: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.md,
      padding: spacing.sm,
      borderRadius: radii.round,
      backgroundColor: colors.fill,
    },
  });
