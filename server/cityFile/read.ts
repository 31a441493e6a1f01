import { dirname, isAbsolute, join } from 'node:path';
import { limits } from '../../domain/limits';
import type { HydrantInput, TariffInput } from '../../domain/schemas/admin';
import type { Place } from '../../domain/schemas/city';
import { boundsProblem } from '../city/bounds';
import { detailsOf } from '../city/details';
import { notesOn, readZones, type ZoneFile } from '../city/zoneFile/read';
import { zoneKey } from '../city/zoneText';
import type { CityDetails } from '../core/loadedCity/city';
import { toMobile } from '../core/lookup/mobile';
import { Fault } from '../refusal';
import { readBytes } from './readText';
import { CityFile } from './schema';
import { readYamlFile, type Problem } from './yamlFile';

/** A checked city file, as the commands that apply it take it. */
export interface CityPlan {
  details: CityDetails;
  places: Place[];
  zones: ZoneFile['zones'];
  /** By `zoneKey`. Where the city has one of these, it stays as it is. */
  skippedZones: Set<string>;
  /** Each names its zones by `zoneKey`. */
  hydrants: (Omit<HydrantInput, 'zoneIds'> & { zones: string[]; tariffs: TariffInput[] })[];
  staff: { mobile: string; name: string; hydrantId: string }[];
  /** What the operator should know of how it was read. */
  notes: string[];
}

type Report = (path: Problem['path'], message: string | false | undefined) => void;

function checkHydrants({ hydrants, bounds, classes, unit = 'gallons' }: CityFile, report: Report): void {
  const codes = new Set<string>();
  hydrants.forEach(({ code, lat, lng, tariffs }, index) => {
    report(['hydrants', index, 'code'], codes.has(code) && 'two hydrants have this code');
    codes.add(code);
    report(['hydrants', index, 'lat'], boundsProblem(bounds, lat, lng));

    const starts = new Set<string>();
    tariffs.forEach((tariff, place) => {
      const { tankerSize, effectiveFrom, minKm = 0, maxKm = Infinity, withdrawn } = tariff;
      const path = ['hydrants', index, 'tariffs', place];
      const isUnknownClass = tariff.class && !classes.some((listed) => listed.code === tariff.class);
      report([...path, 'class'], isUnknownClass && `"${tariff.class}" is not under "classes:"`);
      const ofClass = tariff.class ? ` of class ${tariff.class}` : '';
      const start = `${tankerSize} ${unit}${ofClass} from ${effectiveFrom}`;
      report(path, starts.has(start) && `there are two tariffs for ${start}`);
      starts.add(start);
      for (const name of ['baseCharge', 'perKm', 'minKm', 'maxKm'] as const) {
        report([...path, name], !withdrawn && tariff[name] === undefined && 'is missing');
      }
      report([...path, 'maxKm'], maxKm < minKm && `${maxKm} is less than minKm, ${minKm}`);
    });
  });
}

function staffOf({ hydrants, country }: CityFile, report: Report): CityPlan['staff'] {
  const staff = new Map<string, CityPlan['staff'][number]>();
  hydrants.forEach(({ code, staff: members }, index) => {
    members.forEach(({ name, mobile: typed }, place) => {
      const path = ['hydrants', index, 'staff', place, 'mobile'];
      const mobile = toMobile(typed, country);
      if (!mobile) return report(path, `"${typed}" is not a mobile number of ${country}`);
      const listed = staff.get(mobile);
      report(path, listed && `${typed} is already listed, for ${listed.name} under hydrant ${listed.hydrantId}`);
      staff.set(mobile, { mobile, name, hydrantId: code });
    });
  });
  return [...staff.values()];
}

async function zonesOf(file: string, { zones: path, zoneName, hydrants, bounds }: CityFile, report: Report) {
  const beside = path && (isAbsolute(path) ? path : join(dirname(file), path.replaceAll('\\', '/')));
  const needed = new Set(hydrants.flatMap(({ zone }) => zone.map(zoneKey)));
  const read = beside
    ? await readZones(await readBytes(beside, limits.zoneFileBytes), zoneName, bounds, needed)
    : undefined;
  if (read && 'cause' in read) {
    const advice = read.fields.length > 0 ? ` Name the one to use in ${file}, as "zoneName:".` : '';
    throw new Fault(`${beside}: ${read.cause}.${advice}`);
  }

  const present = new Set(read?.zones.map(({ name }) => zoneKey(name)));
  hydrants.forEach(({ zone: names }, index) => {
    for (const name of names.filter((wanted) => !present.has(zoneKey(wanted)))) {
      const fault = read?.skipped.get(zoneKey(name))?.cause;
      const cause = read ? `${path} has no such zone. ${read.whyNot(name)}` : 'the file has no "zones:" line.';
      report(
        ['hydrants', index, 'zone'],
        fault ? `${path}: zone "${name}": ${fault}.` : `unknown zone "${name}": ${cause}`,
      );
    }
  });
  return { zones: read?.zones ?? [], skippedZones: new Set(read?.skipped.keys()), notes: read ? notesOn(read) : [] };
}

/** Reads a city file and its zone file, or refuses with every problem found. */
export async function readCityFile(file: string): Promise<CityPlan> {
  const { data, refuse } = await readYamlFile(file, CityFile);
  const { unit = 'gallons', helpline = null, utility = null, languages = ['en'], bounds, places } = data;

  const problems: Problem[] = [];
  const report: Report = (path, message) => void (message && problems.push({ path, message }));
  checkHydrants(data, report);
  places.forEach(({ lat, lng }, index) => report(['places', index], boundsProblem(bounds, lat, lng)));
  const staff = staffOf(data, report);
  const zones = await zonesOf(file, data, report);
  if (problems.length > 0) throw refuse(problems);

  const hydrants = data.hydrants.map(({ code, name, lat, lng, zone, active = true, dailyCapacity, tariffs }) => ({
    code,
    name,
    lat,
    lng,
    active,
    dailyCapacity,
    zones: zone.map(zoneKey),
    tariffs: tariffs.map((tariff) => ({ ...tariff, hydrantId: code })),
  }));
  return { details: detailsOf({ ...data, unit, helpline, utility, languages }), places, hydrants, staff, ...zones };
}
