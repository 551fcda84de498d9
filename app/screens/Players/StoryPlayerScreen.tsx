import type {StaticScreenProps} from '@react-navigation/native';

import {PlayableItemLoader} from '../../components/players/PlayableItemLoader';
import {StoryPlayer} from '../../components/players/StoryPlayer';

export function StoryPlayerScreen({
  route,
}: StaticScreenProps<{itemId: string}>) {
  return (
    <PlayableItemLoader kind="story" itemId={route.params.itemId}>
      {story => <StoryPlayer story={story} />}
    </PlayableItemLoader>
  );
}
