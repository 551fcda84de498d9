import {useNavigationState, useRoute} from '@react-navigation/native';

import {useLock} from '../context/LockContext';

/** Whether a schedule step opened this screen. Going back then stays inside the learner lock. */
export function useIsLinkedActivity(): boolean {
  const {key} = useRoute();

  return useNavigationState(({routes}) => {
    const index = routes.findIndex(route => route.key === key);
    return index > 0 && routes[index - 1].name === 'SchedulePlayer';
  });
}

/** Whether the learner lock keeps this screen from being left. */
export function useIsBackLocked(): boolean {
  const {isLocked} = useLock();
  const isLinked = useIsLinkedActivity();
  return isLocked && !isLinked;
}
