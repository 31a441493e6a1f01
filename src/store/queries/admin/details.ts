import type { DetailsPatch } from '../../../../domain/schemas/admin';
import type { CityInfo } from '../../../../domain/schemas/city';
import { changedFields } from '../../../utils/records/lists';
import { api } from '../../api/client';
import { showSaved, useWrite } from '../../cache/writes';

export const useSaveDetails = (saved: CityInfo) =>
  useWrite(['city'], async ({ version, ...details }: DetailsPatch, { client }) => {
    const city = await api<CityInfo>('PATCH', '/city', { body: { ...changedFields(saved, details), version } });
    await showSaved(client, ['city'], () => city);
    return city;
  });
