import type {StaticScreenProps} from '@react-navigation/native';

import {PlayableItemLoader} from '../../components/players/PlayableItemLoader';
import {StoryPlayer} from '../../components/players/StoryPlayer';

export function StoryPlayerScreen({
  route,
}: StaticScreenProps<{itemId: string; isLinked?: boolean}>) {
  const {itemId, isLinked = false} = route.params;

  return (
    <PlayableItemLoader kind="story" itemId={itemId}>
      {story => <StoryPlayer story={story} isLinked={isLinked} />}
    </PlayableItemLoader>
  );
}
