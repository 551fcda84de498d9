import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {Entry, StepProgress} from '../../domain/records';
import {applyChoice, getStepStatus} from '../../domain/scheduleProgress';
import {useEntryName} from '../../hooks/useEntryName';
import type {StepActions} from '../../hooks/useStepActions';
import {spacing, touchSizes} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import type {CellSize} from './FillGrid';
import {FittedCaption} from './FittedCaption';
import {PlayerCard} from './PlayerCard';
import {StepCheckbox} from './StepCheckbox';
import {StepLinkButton} from './StepLinkButton';
import {StepPicture} from './StepPicture';

const captionVariants = {
  narrow: 'caption',
  standard: 'label',
  wide: 'subtitle',
  large: 'title',
} as const;

interface StepCardProps {
  entry: Entry;
  index: number;
  progress: StepProgress | undefined;
  isCurrent: boolean;
  /** `large` is for a pair of steps. */
  size: CellSize | 'large';
  /**
   * Where the checkbox is: in the caption `band`, or, on a card that lacks the
   * room, at the `side` of the picture or `below` the caption.
   */
  controlPosition: 'band' | 'side' | 'below';
  /** Replaces the step's number and "Now". */
  heading?: string;
  actions: StepActions;
}

/** A step with its checkbox, in the Review and First/Then formats. */
export const StepCard = memo(function StepCard({
  entry,
  index,
  progress,
  isCurrent,
  size,
  controlPosition,
  heading,
  actions,
}: StepCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {text, imageId, link} = applyChoice(entry, progress);
  const name = useEntryName('schedule', text, index);
  const status = getStepStatus(progress);
  const isInBand = controlPosition === 'band';
  const isLarge = size === 'large' && isInBand;

  const linkButton = link && status === 'open' && (
    <StepLinkButton
      link={link}
      stepName={name}
      hasLabel={isLarge}
      onPress={() => actions.openLink(entry, progress)}
    />
  );
  const checkbox = status !== 'skipped' && (
    <StepCheckbox
      label={name}
      isChecked={status === 'done'}
      size={size === 'large' ? touchSizes.learner : touchSizes.standard}
      onPress={() => actions.toggleCheck(entry, progress)}
    />
  );

  return (
    <PlayerCard
      highlightWidth={isCurrent ? 3 : 0}
      style={controlPosition === 'side' && styles.sideBySide}>
      <View style={styles.content}>
        <StepPicture
          imageId={imageId}
          name={name}
          status={status}
          badge={heading ?? (isCurrent ? t('players.now') : String(index + 1))}
          isBadgeFilled={isCurrent || heading !== undefined}
          isTinted={isCurrent}
          isLarge={isLarge}
          onPress={() => actions.playAudio(entry, progress)}>
          {isInBand && linkButton}
        </StepPicture>
        <View style={[styles.band, isInBand && styles.bandWithCheckbox]}>
          <FittedCaption
            variant={captionVariants[size]}
            color={status === 'open' ? 'text' : 'secondaryText'}
            align={isInBand ? undefined : 'center'}
            numberOfLines={isInBand ? 4 : 2}
            style={[
              styles.caption,
              status === 'skipped' && styles.skippedCaption,
            ]}>
            {text}
          </FittedCaption>
          {isInBand && checkbox}
        </View>
      </View>
      {!isInBand && (
        <View style={styles[controlPosition]}>
          {linkButton}
          {checkbox}
        </View>
      )}
    </PlayerCard>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    sideBySide: {flexDirection: 'row'},
    content: {flex: 1},
    band: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    bandWithCheckbox: {minHeight: 61, padding: 6, paddingLeft: spacing.md},
    caption: {flex: 1, minWidth: 0},
    skippedCaption: {textDecorationLine: 'line-through'},
    side: {
      alignItems: 'center',
      justifyContent: 'space-evenly',
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderLeftColor: colors.divider,
    },
    below: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      paddingBottom: 6,
    },
  });
