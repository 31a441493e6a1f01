import type { Closure, ClosureInput } from '../../../../domain/schemas/admin';
import { useCollection, useRemoveFrom, useSaveTo } from '../../cache/collections';

const path = '/closures';

export const useClosures = () => useCollection<Closure>(path);
export const useAddClosure = () => useSaveTo<Closure, ClosureInput>(path);
export const useRemoveClosure = () => useRemoveFrom(path);
