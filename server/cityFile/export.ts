import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { Document, isScalar, visit } from 'yaml';
import { onlyClass } from '../../domain/classes';
import { detailsOf } from '../city/details';
import { staffWhere } from '../city/staff';
import type { Context } from '../core/context';
import { listedHydrants } from '../core/loadedCity/city';
import { Fault } from '../refusal';
import { meansNothing } from './yamlFile';

/** Writes the city as it is now, in files that load back with no change. */
export async function exportCity({ db, city }: Context, dir: string): Promise<string[]> {
  const files = [join(dir, 'city.yaml'), join(dir, 'zones.geojson')] as const;
  const taken = files.find((file) => existsSync(file));
  if (taken) throw new Fault(`${taken} already exists. An export never replaces a file: choose another folder.`);

  const { places, zones } = city;
  const staff = await staffWhere(db, { role: 'staff', active: 1 }).execute();
  const hydrants = listedHydrants(city).map(({ id, name, lat, lng, zoneIds, active, dailyCapacity, tariffs }) => ({
    code: id,
    name,
    lat,
    lng,
    active,
    dailyCapacity,
    zone: zones.filter((zone) => zoneIds.includes(zone.id)).map((zone) => zone.name),
    tariffs: tariffs.map(({ tankerSize, class: code, baseCharge, perKm, minKm, maxKm, effectiveFrom, withdrawn }) => ({
      tankerSize,
      ...(code && { class: code }),
      ...(withdrawn ? { withdrawn: true } : { baseCharge, perKm, minKm, maxKm }),
      effectiveFrom,
    })),
    staff: staff
      .filter(({ hydrantId }) => hydrantId === id)
      .map((member) => ({ name: member.name, mobile: member.mobile })),
  }));
  const classes = isDeepStrictEqual(city.classes, [onlyClass]) ? null : city.classes;
  const details = Object.fromEntries(
    Object.entries({ ...detailsOf(city), classes }).filter(([, value]) => value !== null),
  );
  const document = new Document({ ...details, zones: 'zones.geojson', hydrants, places });
  visit(document, {
    Map: (_key, map) => void (map.flow = map.items.every(({ value }) => isScalar(value))),
    Scalar(_key, scalar) {
      if (meansNothing(scalar.value) || String(scalar.value).includes('\n')) scalar.type = 'QUOTE_DOUBLE';
    },
  });
  const features = zones.map((zone) => ({ type: 'Feature', properties: { name: zone.name }, geometry: zone.shape }));

  await mkdir(dir, { recursive: true });
  await writeFile(files[0], document.toString({ lineWidth: 0, doubleQuotedAsJSON: true }));
  await writeFile(files[1], JSON.stringify({ type: 'FeatureCollection', features }));
  return [...files];
}
