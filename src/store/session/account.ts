// The two writes that can change or end the session: choosing a consumer, and deleting one.
import type { Consumer } from '../../../domain/schemas/account';
import { isTransient, type ApiError } from '../api/apiError';
import { api, pathTo, TIMEOUT } from '../api/client';
import { useWrite } from '../cache/writes';
import { changeViewer, currentToken, endBecause } from './session';
import { mayBeDeleted, meKey, noteDeletion } from './viewer';

export const useChooseConsumer = () =>
  useWrite(meKey, async (body: { consumerNo: string }, { client }) => {
    const token = currentToken();
    await api('POST', '/auth/choose', { body }).catch(async (error: ApiError) => {
      // Only the last wrong number names no field.
      if (error.code === 'wrong_number' && !error.field) await endBecause('wrongNumbers', token);
      if (isTransient(error)) void client.invalidateQueries({ queryKey: meKey });
      throw error;
    });
    if (token === currentToken()) await changeViewer();
  });

export const useDeleteAccount = () =>
  useWrite(meKey, async ({ id, version }: Consumer, { client }) => {
    const token = currentToken();
    const wasTried = mayBeDeleted(client);
    noteDeletion(client, Date.now() + TIMEOUT);
    await api('DELETE', pathTo('/consumers', id), { body: { version } }).catch(async (error: ApiError) => {
      noteDeletion(client, isTransient(error) ? Date.now() : 0);
      if (isTransient(error)) void client.invalidateQueries({ queryKey: meKey });
      // The session had ended before the first try, so the account is still there.
      if (error.code === 'unauthorized' && !wasTried) await endBecause('expired', token);
      throw error;
    });
    await endBecause('deleted', token);
  });
