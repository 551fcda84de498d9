import type {StaticScreenProps} from '@react-navigation/native';

import {
  ChoicePlayer,
  type LinkedStep,
} from '../../components/players/ChoicePlayer';
import {PlayableItemLoader} from '../../components/players/PlayableItemLoader';

export function ChoicePlayerScreen({
  route,
}: StaticScreenProps<{itemId: string; step?: LinkedStep}>) {
  return (
    <PlayableItemLoader kind="board" itemId={route.params.itemId}>
      {board => <ChoicePlayer board={board} step={route.params.step} />}
    </PlayableItemLoader>
  );
}
