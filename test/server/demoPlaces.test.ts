import { expect, test } from 'vitest';
import { applyCity } from '../../server/cityFile/apply';
import { readCityFile } from '../../server/cityFile/read';
import { readCity } from '../../server/core/loadedCity/city';
import { openDatabase } from '../../server/db/open';
import { scratchDatabase, scratchDir } from '../support/scratch';

test("the demo's Korangi, a place and a zone, is found once, in English and in Urdu", async () => {
  const database = await openDatabase(await scratchDatabase(scratchDir()), { create: true });
  await applyCity(database, await readCityFile('demo/city.yaml'));
  const { findPlaces } = await readCity(database.db);
  await database.close();
  for (const text of ['Korangi', 'کورنگی'])
    expect(findPlaces(text).filter((place) => place.text === text)).toEqual([{ text, lat: 24.82, lng: 67.14 }]);
});
