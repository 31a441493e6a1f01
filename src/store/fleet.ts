import { useQuery } from '@tanstack/react-query';
import type { DriverInput, Fleet, TankerInput } from '../../domain/schemas/fleet';
import { upsertById } from '../utils/lists';
import { api } from './api';
import type { Versioned } from './records';
import { save, showSaved, useWrite } from './writes';

const queryKey = ['fleet'];

export const useFleet = () => useQuery({ queryKey, queryFn: () => api<Fleet>('GET', '/fleet') });

/** Adds a tanker or driver, or changes the saved one. */
export const useSaveToFleet = (kind: keyof Fleet, saved?: Versioned) =>
  useWrite(queryKey, async (input: (TankerInput | DriverInput) & { version?: number }, write) => {
    const member = await save<Versioned>(`/fleet/${kind}`, saved, input, write);
    await showSaved<Fleet>(write.client, queryKey, (fleet) => ({
      ...fleet,
      [kind]: upsertById<Versioned>(fleet[kind], member),
    }));
  });
