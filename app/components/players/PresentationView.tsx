import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {applyChoice, getStepStatus} from '../../domain/scheduleProgress';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useEntryName} from '../../hooks/useEntryName';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePager} from '../../hooks/usePager';
import {spacing} from '../../styles/metrics';
import {areaColors} from '../../styles/palettes';
import type {Theme} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {FittedCaption} from './FittedCaption';
import {PageArrow} from './PageArrow';
import {PlayerCard} from './PlayerCard';
import {StepCheckbox} from './StepCheckbox';
import {StepLinkButton} from './StepLinkButton';
import {StepPicture} from './StepPicture';
import type {StepViewProps} from './stepViewProps';
import {SwipeArea} from './SwipeArea';

const CHECKBOX_SIZE = 84;

export function PresentationView({
  schedule: {entries},
  progress,
  currentIndex,
  actions,
}: StepViewProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  const pager = usePager(entries.length, currentIndex ?? 0);
  const index = pager.pageIndex;
  const entry = entries[index];
  const stepProgress = progress[entry.id];
  const status = getStepStatus(stepProgress);
  const {text, imageId, audioId, link} = applyChoice(entry, stepProgress);
  const name = useEntryName('schedule', text, index);
  const isCurrent = index === currentIndex;
  const position = t('players.stepNumber', {
    number: index + 1,
    total: entries.length,
  });
  useAnnouncement(`${position}. ${text}`);

  const caption = text !== '' && (
    <FittedCaption
      variant="heading"
      weight="bold"
      align="center"
      style={[
        !isLandscape && styles.captionBand,
        status === 'skipped' && styles.skippedCaption,
      ]}>
      {text}
    </FittedCaption>
  );

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <SwipeArea onSwipe={pager.turnPage}>
        <PlayerCard>
          <View style={styles.strip} />
          <StepPicture
            imageId={imageId}
            name={name}
            status={status}
            badge={isCurrent ? t('players.now') : String(index + 1)}
            isBadgeFilled={isCurrent}
            isTinted={false}
            isLarge
            areButtonsStacked={isShortWindow}
            onPress={() => actions.playAudio(entry, stepProgress)}>
            {link && status === 'open' && (
              <StepLinkButton
                link={link}
                stepName={name}
                hasLabel={!isShortWindow}
                onPress={() => actions.openLink(entry, stepProgress)}
              />
            )}
            {(text !== '' || audioId !== null) && (
              <IconButton
                variant="tinted"
                icon={faVolumeHigh}
                label={t('narration.play')}
                onPress={() => actions.readAloud(entry, stepProgress)}
              />
            )}
          </StepPicture>
          {!isLandscape && caption}
        </PlayerCard>
      </SwipeArea>
      <View style={isLandscape && styles.landscapeControls}>
        {isLandscape && caption}
        <Row style={styles.controls}>
          <PageArrow pager={pager} offset={-1} />
          <StepCheckbox
            label={name}
            isChecked={status === 'done'}
            disabled={status === 'skipped'}
            size={CHECKBOX_SIZE}
            onPress={() => actions.toggleCheck(entry, stepProgress)}
          />
          <PageArrow pager={pager} offset={1} />
        </Row>
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    layout: {flex: 1, gap: spacing.lg},
    landscapeLayout: {flexDirection: 'row'},
    strip: {height: 5, backgroundColor: areaColors.schedules.strip},
    captionBand: {
      padding: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    skippedCaption: {textDecorationLine: 'line-through'},
    controls: {justifyContent: 'space-between'},
    landscapeControls: {flex: 1, justifyContent: 'space-evenly'},
  });
