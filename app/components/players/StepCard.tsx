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
  heading,
  actions,
}: StepCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {text, imageId, link} = applyChoice(entry, progress);
  const name = useEntryName('schedule', text, index);
  const status = getStepStatus(progress);
  const isLarge = size === 'large';

  return (
    <PlayerCard highlightWidth={isCurrent ? 3 : 0}>
      <StepPicture
        imageId={imageId}
        name={name}
        status={status}
        badge={heading ?? (isCurrent ? t('players.now') : String(index + 1))}
        isBadgeFilled={isCurrent || heading !== undefined}
        isTinted={isCurrent}
        isLarge={isLarge}
        onPress={() => actions.playAudio(entry, progress)}>
        {link && status === 'open' && (
          <StepLinkButton
            link={link}
            stepName={name}
            hasLabel={isLarge}
            onPress={() => actions.openLink(entry, progress)}
          />
        )}
      </StepPicture>
      <View style={[styles.band, size === 'narrow' && styles.narrowBand]}>
        <FittedCaption
          variant={captionVariants[size]}
          color={status === 'open' ? 'text' : 'secondaryText'}
          numberOfLines={size === 'narrow' ? 3 : 5}
          style={[
            styles.caption,
            status === 'skipped' && styles.skippedCaption,
          ]}>
          {text}
        </FittedCaption>
        {status !== 'skipped' && (
          <StepCheckbox
            label={name}
            isChecked={status === 'done'}
            size={isLarge ? touchSizes.learner : touchSizes.standard}
            onPress={() => actions.toggleCheck(entry, progress)}
          />
        )}
      </View>
    </PlayerCard>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    band: {
      minHeight: 61,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: 6,
      paddingLeft: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    narrowBand: {minHeight: 55, padding: 3, paddingLeft: spacing.sm},
    caption: {flex: 1},
    skippedCaption: {textDecorationLine: 'line-through'},
  });
