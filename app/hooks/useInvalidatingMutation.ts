import {
  useMutation,
  useQueryClient,
  type MutationMeta,
} from '@tanstack/react-query';

/** A mutation that ends by refetching the queries under `keyRoot`, also after a partial failure. */
export function useInvalidatingMutation<Variables, Result>(
  keyRoot: 'images' | 'videos',
  mutationFn: (variables: Variables) => Promise<Result>,
  meta?: MutationMeta,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    meta,
    onSettled: () => queryClient.invalidateQueries({queryKey: [keyRoot]}),
  });
}
