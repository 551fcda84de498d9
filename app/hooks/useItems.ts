import {useQuery} from '@tanstack/react-query';

import {getBundledItem} from '../content/bundledItems';
import {useRepositories} from '../context/RepositoriesContext';
import type {ItemDraft} from '../database/itemRepository';
import type {ItemKind} from '../domain/records';
import {useInvalidatingMutation} from './useInvalidatingMutation';
import {useActiveLearnerId} from './useLearners';

export function useItemSummaries(kind: ItemKind) {
  const {items} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useQuery({
    queryKey: ['items', 'summaries', kind, learnerId],
    queryFn: () => items.listSummaries(kind, learnerId),
  });
}

export function useAllItemSummaries() {
  const {items} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useQuery({
    queryKey: ['items', 'summaries', 'all', learnerId],
    queryFn: () => items.listAllSummaries(learnerId),
  });
}

/** An own or bundled item; null when it does not exist. */
export function useItem(itemId: string) {
  const {items} = useRepositories();

  return useQuery({
    queryKey: ['items', 'item', itemId],
    queryFn: async () => getBundledItem(itemId) ?? (await items.get(itemId)),
    // An editor takes the first result as its draft, so it must never be stale.
    gcTime: 0,
  });
}

export function useSaveItem() {
  const {items} = useRepositories();
  return useInvalidatingMutation(['items'], (draft: ItemDraft) =>
    items.save(draft),
  );
}

export function useDuplicateItem() {
  const {items} = useRepositories();
  return useInvalidatingMutation(
    ['items'],
    ({id, ...changes}: {id: string; title: string; learnerId: string | null}) =>
      items.duplicate(id, changes),
  );
}

export function useDeleteItem() {
  const {items} = useRepositories();
  return useInvalidatingMutation(['items'], (itemId: string) =>
    items.delete(itemId),
  );
}
