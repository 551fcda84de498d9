import type {QueryState} from '../components/QueryContent';

export function useVideos(): QueryState<{id: string; title: string}[]> {
  return {data: [], isError: false, refetch: () => undefined};
}
