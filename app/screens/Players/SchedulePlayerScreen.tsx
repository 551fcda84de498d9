import type {StaticScreenProps} from '@react-navigation/native';

import {PlayableItemLoader} from '../../components/players/PlayableItemLoader';
import {SchedulePlayer} from '../../components/players/SchedulePlayer';

export function SchedulePlayerScreen({
  route,
}: StaticScreenProps<{itemId: string}>) {
  return (
    <PlayableItemLoader kind="schedule" itemId={route.params.itemId}>
      {schedule => <SchedulePlayer schedule={schedule} />}
    </PlayableItemLoader>
  );
}
