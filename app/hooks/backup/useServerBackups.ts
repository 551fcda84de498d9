import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {countRecords} from '../../domain/snapshot/snapshot';
import type {AccountApi} from '../../services/api/accountApi';
import {useIsScreenActive} from '../useIsScreenActive';
import {useOnReconnect} from '../useOnReconnect';

/** Other devices change this data, so each screen fetches it anew. */
const SERVER_DATA_OPTIONS = {staleTime: 0, gcTime: 0};

const getRevisionsKey = (accountId: string) => [
  'backups',
  accountId,
  'revisions',
];

/** The account's revisions, newest first. They follow the server while the screen is active. */
export function useRevisions(accountId: string, api: AccountApi) {
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const query = useQuery({
    ...SERVER_DATA_OPTIONS,
    queryKey: getRevisionsKey(accountId),
    queryFn: ({signal}) => api.listRevisions(signal),
  });
  useOnReconnect(query.refetch);

  useEffect(() => {
    if (isScreenActive) {
      return api.subscribeToEvents(() =>
        queryClient.invalidateQueries({queryKey: getRevisionsKey(accountId)}),
      );
    }
  }, [accountId, api, isScreenActive, queryClient]);

  return query;
}

/** Validates the manifest of `revision`, and counts its records. */
export function useRevisionCounts(api: AccountApi, revision: string) {
  return useQuery({
    gcTime: 0,
    queryKey: ['backups', 'counts', revision],
    queryFn: async ({signal}) =>
      countRecords((await api.getManifest(revision, signal)).records),
  });
}
