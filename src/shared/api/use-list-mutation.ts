import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

interface ListMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** The list that the mutation changes. */
  listKey: QueryKey;
  /** Other queries that depend on the list. They refetch in the background. */
  dependentKeys?: QueryKey[];
  onError?: (error: Error) => void;
}

/** A mutation that stays pending until its list shows the change. */
export function useListMutation<Data, Variables>({
  listKey,
  dependentKeys = [],
  ...options
}: ListMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    // Also after a failure: the server may have applied a change whose response was lost.
    async onSettled(_data, error) {
      dependentKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
      const refetch = queryClient.invalidateQueries({ queryKey: listKey });
      if (!error) await refetch;
    },
  });
}
