import { skipToken, useQuery } from '@tanstack/react-query';
import type { Coverage } from '../../../../domain/schemas/admin';
import type { Zone, ZoneImport, ZoneImportInput, ZoneInput } from '../../../../domain/schemas/zones';
import type { Point } from '../../../../domain/schemas/common';
import { MINUTE } from '../../../../domain/time';
import { api } from '../../api/client';
import { unsaved } from '../../cache/cache';
import { collectionKey, useCollection, useRemoveFrom, useSaveTo } from '../../cache/collections';
import { useWrite } from '../../cache/writes';

const path = '/zones';

/** Outlines can be larger than the device's whole store. */
export const useZones = () => useCollection<Zone>(path, { meta: unsaved.meta });
export const useSaveZone = (saved?: Zone) => useSaveTo<Zone, ZoneInput>(path, saved);
export const useDeleteZone = () => useRemoveFrom(path);

export const useImportZones = () =>
  useWrite(collectionKey(path), (body: ZoneImportInput) =>
    api<ZoneImport>('POST', `${path}/import`, { body, timeout: 3 * MINUTE }),
  );

/** What a resident at this pin would be offered. */
export function useCoverage(pin: Point | undefined) {
  const queryFn = pin ? () => api<Coverage>('GET', '/coverage', { query: pin }) : skipToken;
  return useQuery({ queryKey: [...collectionKey('/coverage'), pin], queryFn, ...unsaved });
}
