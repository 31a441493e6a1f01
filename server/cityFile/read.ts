import { dirname, isAbsolute, join } from 'node:path';
import { toMobile } from '../core/mobile';
import { flag, type Row } from '../db/tables';
import { boundsProblem } from '../city/bounds';
import { CityFile } from './schema';
import type { CityDocument } from '../core/city';
import { readText } from './readText';
import { readYamlFile, type Problem } from './yamlFile';
import { readZoneFile } from '../city/zoneFile';

/** A checked city file, as the rows that it becomes. */
export interface CityPlan {
  document: CityDocument;
  hydrants: Row<'hydrants'>[];
  staff: Clerk[];
}

type Clerk = Pick<Row<'staff'>, 'mobile' | 'name' | 'hydrantId' | 'active'>;

type Report = (path: Problem['path'], message: string | false | undefined) => void;

function checkHydrants({ hydrants, bounds }: CityFile, report: Report): void {
  const codes = new Set<string>();
  hydrants.forEach(({ code, lat, lng, tariffs }, index) => {
    report(['hydrants', index, 'code'], codes.has(code) && 'two hydrants have this code');
    codes.add(code);
    report(['hydrants', index, 'lat'], boundsProblem(bounds, lat, lng));

    const starts = new Set<string>();
    tariffs.forEach(({ tankerSize, effectiveFrom, minKm, maxKm }, place) => {
      const path = ['hydrants', index, 'tariffs', place];
      const start = `${tankerSize} gallons from ${effectiveFrom}`;
      report(path, starts.has(start) && `there are two tariffs for ${start}`);
      starts.add(start);
      report([...path, 'maxKm'], maxKm < minKm && `${maxKm} is less than minKm, ${minKm}`);
    });
  });
}

function staffOf({ hydrants, country }: CityFile, report: Report): Clerk[] {
  const staff = new Map<string, Clerk>();
  hydrants.forEach(({ code, staff: members }, index) => {
    members.forEach(({ name, mobile: typed }, place) => {
      const path = ['hydrants', index, 'staff', place, 'mobile'];
      const mobile = toMobile(typed, country);
      if (!mobile) return report(path, `"${typed}" is not a mobile number of ${country}`);
      const listed = staff.get(mobile);
      report(path, listed && `${typed} is already listed, for ${listed.name} under hydrant ${listed.hydrantId}`);
      staff.set(mobile, { mobile, name, hydrantId: code, active: 1 });
    });
  });
  return [...staff.values()];
}

/** The zones that hydrants name, by the spelling that the city file uses. */
async function zonesOf(file: string, { zones: path, hydrants, bounds }: CityFile, report: Report) {
  const beside = (name: string): string => (isAbsolute(name) ? name : join(dirname(file), name.replaceAll('\\', '/')));
  const zoneFile = path === undefined ? undefined : readZoneFile(beside(path), await readText(beside(path)), bounds);
  const zones = new Map<string | undefined, CityDocument['zones'][number]>();
  hydrants.forEach(({ zone: name }, index) => {
    if (name === undefined || zones.has(name)) return;
    const zone = zoneFile?.find(name);
    if (zone) return zones.set(name, zone);
    const cause = zoneFile ? `${path} has no such zone. ${zoneFile.contents}` : 'the file has no "zones:" line.';
    report(['hydrants', index, 'zone'], `unknown zone "${name}": ${cause}`);
  });
  return zones;
}

/** Reads a city file and its zone file, or refuses with every problem found. */
export async function readCityFile(file: string): Promise<CityPlan> {
  const { data, refuse } = await readYamlFile(file, CityFile);
  const { name, country, timeZone, currency, helpline = null, bounds, places } = data;

  const problems: Problem[] = [];
  const report: Report = (path, message) => void (message && problems.push({ path, message }));
  checkHydrants(data, report);
  places.forEach(({ lat, lng }, index) => report(['places', index], boundsProblem(bounds, lat, lng)));
  const staff = staffOf(data, report);
  const zones = await zonesOf(file, data, report);
  if (problems.length > 0) throw refuse(problems);

  const distinctZones = [...new Map([...zones.values()].map((zone) => [zone.name, zone])).values()];
  return {
    document: { name, country, timeZone, currency, helpline, bounds, places, zones: distinctZones },
    hydrants: data.hydrants.map((hydrant) => ({
      id: hydrant.code,
      name: hydrant.name,
      lat: hydrant.lat,
      lng: hydrant.lng,
      zone: zones.get(hydrant.zone)?.name ?? null,
      active: flag(hydrant.active ?? true),
      listed: 1,
      dailyCapacity: hydrant.dailyCapacity,
      tariffs: JSON.stringify(hydrant.tariffs),
    })),
    staff,
  };
}
