import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findFirstThenIndexes} from '../../domain/scheduleProgress';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {spacing} from '../../styles/metrics';
import {Icon} from '../Icon';
import {StepCard} from './StepCard';
import type {StepViewProps} from './stepViewProps';

export function FirstThenView({
  schedule: {entries},
  progress,
  currentIndex,
  actions,
}: StepViewProps) {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <FirstThenLayout
      cards={findFirstThenIndexes(entries, progress).map((index, slotIndex) => (
        <StepCard
          key={entries[index].id}
          entry={entries[index]}
          index={index}
          progress={progress[entries[index].id]}
          isCurrent={index === currentIndex}
          size="large"
          controlPosition={isShortWindow ? 'side' : 'band'}
          heading={t(slotIndex === 0 ? 'firstThen.first' : 'firstThen.then')}
          actions={actions}
        />
      ))}
    />
  );
}

/** Two cards that fill the screen, with an arrow from the first to the second. */
export function FirstThenLayout({cards}: {cards: ReactNode[]}) {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      {cards.map((card, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View style={styles.arrow}>
              <Icon icon={isLandscape ? faArrowRight : faArrowDown} size={24} />
            </View>
          )}
          {card}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, gap: spacing.xs},
  landscape: {flexDirection: 'row'},
  arrow: {alignSelf: 'center'},
});
