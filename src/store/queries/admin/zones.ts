import { skipToken, useQuery } from '@tanstack/react-query';
import type { Coverage } from '../../../../domain/schemas/admin';
import type { Zone, ZoneImport, ZoneImportQuery, ZoneInput, ZonePreview } from '../../../../domain/schemas/zones';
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

const sendFile = (bytes: ArrayBuffer, query: ZoneImportQuery) =>
  api<ZoneImport>('POST', `${path}/import`, { bytes, query, timeout: 3 * MINUTE });

export async function previewZones(bytes: ArrayBuffer, zoneName: string | undefined): Promise<ZonePreview> {
  return (await sendFile(bytes, { dryRun: true, zoneName })).preview as ZonePreview;
}

/** A file as it was previewed: the service refuses to do anything but what that preview showed. */
export interface PreviewedFile {
  bytes: ArrayBuffer;
  zoneName: string | undefined;
  preview: ZonePreview;
}

export const useImportZones = () =>
  useWrite(collectionKey(path), ({ bytes, zoneName, preview }: PreviewedFile) =>
    sendFile(bytes, { dryRun: false, zoneName, seen: preview.seen }),
  );

/** What a resident at this pin would be offered. */
export function useCoverage(pin: Point | undefined) {
  const queryFn = pin ? () => api<Coverage>('GET', '/coverage', { query: pin }) : skipToken;
  return useQuery({ queryKey: [...collectionKey('/coverage'), pin], queryFn, ...unsaved });
}
