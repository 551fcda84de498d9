import type {QueryState} from '../components/QueryContent';
import {starterImages} from '../content/starterImages';
import type {ImageEntry} from '../domain/images';

export function useLibraryImages(): QueryState<ImageEntry[]> {
  return {data: starterImages, isError: false, refetch: () => undefined};
}
