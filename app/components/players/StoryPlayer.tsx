import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useLock} from '../../context/LockContext';
import type {Story} from '../../domain/records';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsLinkedActivity} from '../../hooks/useIsLinkedActivity';
import {REPLAY_INTERVAL_MS, useNarration} from '../../hooks/useNarration';
import {usePager} from '../../hooks/usePager';
import {useTapGuard} from '../../hooks/useTapGuard';
import {touchSizes} from '../../styles/metrics';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {IconButton} from '../IconButton';
import {BasicItemMenuButton} from '../items/ItemMenuButton';
import {PlayerScreen} from '../lock/PlayerScreen';
import {PageDots} from '../PageDots';
import {Row} from '../Row';
import {PageArrow} from './PageArrow';
import {StoryPageCard} from './StoryPageCard';
import {SwipeArea} from './SwipeArea';

export function StoryPlayer({story}: {story: Story}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked} = useLock();
  const isLinked = useIsLinkedActivity();
  const {playNarration, autoplayNarration, stopNarration} = useNarration();
  const acceptPlayback = useTapGuard(REPLAY_INTERVAL_MS);
  // The end page follows the story's own pages.
  const pager = usePager(story.entries.length + 1);
  const page = story.entries.at(pager.pageIndex);
  useAnnouncement(
    page
      ? t('players.pageNumber', {
          number: pager.pageIndex + 1,
          total: story.entries.length,
        })
      : t('players.theEnd'),
  );

  const narratePage = useEffectEvent(() =>
    page ? autoplayNarration(page) : stopNarration(),
  );
  useEffect(() => narratePage(), [page?.id]);

  return (
    <PlayerScreen
      title={story.title}
      trailing={<BasicItemMenuButton variant="header" item={story} />}>
      <SwipeArea onSwipe={pager.turnPage}>
        {page ? (
          <StoryPageCard
            key={page.id}
            text={page.text}
            imageId={page.imageId}
          />
        ) : (
          <EmptyState
            imageIds={['star']}
            title={t('players.theEnd')}
            message={story.title}>
            <Button
              isLarge
              variant="outline"
              icon={faRotateLeft}
              label={t('players.readAgain')}
              onPress={() => pager.setPageIndex(0)}
            />
            {(isLinked || !isLocked) && (
              <Button
                isLarge
                label={t(isLinked ? 'players.backToSchedule' : 'common.done')}
                onPress={() => navigation.goBack()}
              />
            )}
          </EmptyState>
        )}
      </SwipeArea>
      {page && story.entries.length > 1 && (
        <PageDots
          pageIndex={pager.pageIndex}
          pageCount={story.entries.length}
        />
      )}
      <Row>
        <PageArrow pager={pager} offset={-1} />
        {page && (
          <>
            <IconButton
              variant="tinted"
              size={touchSizes.learner}
              icon={faVolumeHigh}
              label={t('narration.play')}
              disabled={page.text === '' && page.audioId === null}
              onPress={() => acceptPlayback(page.id) && playNarration(page)}
            />
            <Button
              isLarge
              label={t('common.next')}
              trailingIcon={faChevronRight}
              onPress={() => pager.turnPage(1)}
              style={styles.next}
            />
          </>
        )}
      </Row>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({next: {flex: 1}});
