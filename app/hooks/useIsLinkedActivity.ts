import {useNavigationState, useRoute} from '@react-navigation/native';

/** Whether a schedule step opened this screen. Going back then stays inside the learner lock. */
export function useIsLinkedActivity(): boolean {
  const {key} = useRoute();

  return useNavigationState(({routes}) => {
    const index = routes.findIndex(route => route.key === key);
    return index > 0 && routes[index - 1].name === 'SchedulePlayer';
  });
}
