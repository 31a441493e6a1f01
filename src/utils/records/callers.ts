import type { TankerRequest } from '../../../domain/schemas/request';

/** The consumer whom staff name when they act for one. Only staff's copy of a record has `consumer`. */
export const callerIdOf = ({
  consumer,
  consumerId,
}: Pick<TankerRequest, 'consumer' | 'consumerId'>): string | undefined => consumer && consumerId;
