import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type QueryKey,
} from '@tanstack/react-query';

/** A mutation that ends by refetching the queries under `queryKey`, also after a partial failure. */
export function useInvalidatingMutation<Variables, Result>(
  queryKey: QueryKey,
  mutationFn: (variables: Variables) => Promise<Result>,
  meta?: MutationMeta,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    meta,
    onSettled: () => queryClient.invalidateQueries({queryKey}),
  });
}
