// Every open app hears of a change to the city within seconds of the rest, so each reads again as little as it can.
import type { QueryClient } from '@tanstack/react-query';
import type { CityPart } from '../../../domain/schemas/changes';
import type { TankerRequest } from '../../../domain/schemas/request';
import { cityOptions } from '../queries/city';
import { reload, settle } from './cache';
import { recordOptions } from './records';

const path = '/requests';
const requestKeys = [
  ['list', path],
  ['record', path],
];

/** What shows a consumer's class or ration. */
const rationKeys = [['me'], ['days'], ['record', '/consumers']];

/** The kinds of query that each part of the city can alter. */
const alteredBy: Record<CityPart, string[]> = {
  details: ['city'],
  // The city lists the sizes on offer.
  tariffs: ['tariffs', 'city'],
  map: ['places'],
  capacity: ['days'],
  slots: ['city', 'days'],
  date: ['city'],
  desk: ['me', 'all'],
};

/** A resident's lists keep their rows at midnight, so only an open request whose day has ended is read again. */
async function reloadPastTheirDay(client: QueryClient): Promise<unknown> {
  const { today } = await client.fetchQuery(cityOptions);
  await Promise.all(requestKeys.map((queryKey) => settle(client, { queryKey })));
  const ids = client
    .getQueriesData<TankerRequest>({ queryKey: ['record', path] })
    .flatMap(([, request]) => request ?? [])
    .filter(({ closedAt, late, preferredDate }) => closedAt === null && !late && preferredDate < today)
    .map(({ id }) => id);
  return Promise.all(
    ids.map(async (id) => {
      const record = recordOptions(path, id);
      await reload(client, { queryKey: record.queryKey });
      // A list's row shows the record too, but never reads it.
      await client.prefetchQuery(record);
    }),
  );
}

export async function reloadCity(client: QueryClient, parts: CityPart[]): Promise<unknown> {
  const kinds = new Set(parts.flatMap((part) => alteredBy[part]));
  const classesNow = () => JSON.stringify(client.getQueryData(cityOptions.queryKey)?.classes);
  const classesBefore = classesNow();
  await Promise.all([...kinds].map((kind) => reload(client, { queryKey: [kind] })));
  if (classesNow() !== classesBefore) await Promise.all(rationKeys.map((queryKey) => reload(client, { queryKey })));
  if (!parts.includes('date')) return;
  // Requests turn late at midnight, which no change announces.
  if (!parts.includes('desk')) return reloadPastTheirDay(client);
  return Promise.all([...requestKeys, ['counts']].map((queryKey) => reload(client, { queryKey })));
}
