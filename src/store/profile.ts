import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Consumer, ConsumerPatch, Me, RegisterInput } from '../../domain/schemas/account';
import { api, pathTo } from './api';

export const meOptions = queryOptions({ queryKey: ['me'], queryFn: () => api<Me>('GET', '/me') });

export const useMe = () => useQuery(meOptions);

/** For the consumer's screens, which show only once /me has loaded. */
export function useConsumer(): Consumer {
  const consumer = useQuery({ ...meOptions, enabled: false }).data?.consumer;
  if (!consumer) throw new Error('No consumer is signed in');
  return consumer;
}

function useConsumerWrite<Input>(write: (input: Input) => Promise<Consumer>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    async onSuccess(consumer) {
      await client.cancelQueries(meOptions);
      client.setQueryData(meOptions.queryKey, { role: 'consumer', consumer });
    },
    // If only the answer was lost, /me now says so.
    onError: () => void client.invalidateQueries(meOptions),
  });
}

export const useRegister = () => useConsumerWrite((body: RegisterInput) => api('POST', '/consumers', { body }));

export function useUpdateConsumer() {
  const { id } = useConsumer();
  return useConsumerWrite((body: ConsumerPatch) => api('PATCH', pathTo('/consumers', id), { body }));
}
