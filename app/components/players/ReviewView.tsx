import {StyleSheet} from 'react-native';

import {useIsLandscape} from '../../hooks/useIsLandscape';
import {usePager} from '../../hooks/usePager';
import {touchSizes} from '../../styles/metrics';
import {PageDots} from '../PageDots';
import {Row} from '../Row';
import {FillGrid} from './FillGrid';
import {PageArrow} from './PageArrow';
import {StepCard} from './StepCard';
import type {StepViewProps} from './stepViewProps';
import {SwipeArea} from './SwipeArea';

export function ReviewView({
  schedule,
  progress,
  currentIndex,
  actions,
}: StepViewProps) {
  const {entries} = schedule;
  const narrowControlPosition = useIsLandscape() ? 'below' : 'side';
  const slotCount = Math.min(schedule.stepsPerScreen, entries.length);
  const pager = usePager(
    Math.ceil(entries.length / slotCount),
    Math.floor((currentIndex ?? 0) / slotCount),
  );

  // The last page keeps its empty slots, so that cards have one size on every page.
  const stepIndexes = Array.from(
    {length: slotCount},
    (_, slotIndex) => pager.pageIndex * slotCount + slotIndex,
  ).map(index => (index < entries.length ? index : null));

  return (
    <>
      <SwipeArea onSwipe={pager.turnPage}>
        <FillGrid
          cells={stepIndexes}
          renderCell={(index, size) => (
            <StepCard
              key={entries[index].id}
              entry={entries[index]}
              index={index}
              progress={progress[entries[index].id]}
              isCurrent={index === currentIndex}
              size={size}
              controlPosition={
                size === 'narrow' ? narrowControlPosition : 'band'
              }
              actions={actions}
            />
          )}
        />
      </SwipeArea>
      {pager.pageCount > 1 && (
        <Row style={styles.pager}>
          <PageArrow pager={pager} offset={-1} size={touchSizes.standard} />
          <PageDots pageIndex={pager.pageIndex} pageCount={pager.pageCount} />
          <PageArrow pager={pager} offset={1} size={touchSizes.standard} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({pager: {justifyContent: 'space-between'}});
