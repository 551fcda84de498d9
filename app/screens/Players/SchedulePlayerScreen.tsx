import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';

import {PlayableItemLoader} from '../../components/players/PlayableItemLoader';
import {SchedulePlayer} from '../../components/players/SchedulePlayer';
import type {ScheduleFormat} from '../../domain/records';

/** The format is a route parameter, so that a locked player relaunches in it. */
type Props = StaticScreenProps<{itemId: string; format?: ScheduleFormat}>;

export function SchedulePlayerScreen({route}: Props) {
  const navigation = useNavigation();

  return (
    <PlayableItemLoader kind="schedule" itemId={route.params.itemId}>
      {schedule => (
        <SchedulePlayer
          schedule={schedule}
          format={route.params.format ?? schedule.defaultFormat}
          onFormatChange={format =>
            navigation.dispatch(CommonActions.setParams({format}))
          }
        />
      )}
    </PlayableItemLoader>
  );
}
