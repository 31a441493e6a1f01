import * as z from 'zod';
import { coordinatesIn } from '../../domain/coordinates';
import { DetailsPatch } from '../../domain/schemas/admin';
import { CityInfo, CityQuery, Place, PlaceQuery } from '../../domain/schemas/city';
import { isPublic, needs, viewerOf } from '../core/access/callers';
import { perAccountLimit } from '../core/api/rateLimit';
import { freshCity, type Routes } from '../core/api/routes';
import { listedHydrants, readCity } from '../core/loadedCity/city';
import { geocode } from '../providers/google';
import { invalid } from '../refusal';
import { classesOf, removeDroppedClasses } from './classes';
import { checkBounds, saveDetails, timeZoneOf } from './details';
import { changeCity } from './edit';
import { mapOutlineOf } from './mapOutline';
import { presentTariffs } from './tariffs';
import { utcOffsetsOf } from './utcOffsets';

export const cityRoutes: Routes = (app, ctx) => {
  const demo = app.hasRoute({ method: 'GET', url: '/demo' });

  async function cityInfo(isBrief = false): Promise<CityInfo> {
    const city = await freshCity(ctx);
    const { today, days } = city.calendar(ctx.now());
    const offered = listedHydrants(city)
      .flatMap((hydrant) => presentTariffs(hydrant, today))
      .filter(({ withdrawn, state }) => !withdrawn && state !== 'past');
    const sizes = [...new Set(offered.map(({ tankerSize }) => tankerSize))].sort((a, b) => a - b);
    return {
      ...city,
      ...(isBrief ? { places: [], zones: [], hydrants: [] } : mapOutlineOf(city)),
      routing: ctx.settings.OSRM_URL !== undefined,
      sizes,
      tileUrl: ctx.settings.TILE_URL ?? null,
      utcOffsets: utcOffsetsOf(city.timeZone, ctx.now()),
      today,
      days,
      push: ctx.sendPush !== undefined,
      tripLinks: ctx.settings.PUBLIC_URL !== undefined,
      demo,
    };
  }

  app.get('/city', { config: isPublic, schema: { querystring: CityQuery, response: { 200: CityInfo } } }, ({ query }) =>
    cityInfo(query.brief),
  );

  app.patch(
    '/city',
    { config: needs('city.edit'), schema: { body: DetailsPatch, response: { 200: CityInfo } } },
    async (call) => {
      const { version, ...patch } = call.body;
      const timeZone = patch.timeZone && timeZoneOf(patch.timeZone);
      if (patch.timeZone && !timeZone) throw invalid((say) => say.staff.city.notTimeZone, 'timeZone');
      const [helpline, utility] = [patch.helpline, patch.utility].map((text) => (text === '' ? null : text));
      const classes =
        patch.classes &&
        classesOf(patch.classes, (phrase, path) => {
          throw invalid(phrase, ['classes', ...path].join('.'));
        });
      await changeCity(ctx, viewerOf(call), async (edit) => {
        if (patch.bounds) checkBounds(await readCity(edit.trx, ctx.city), patch.bounds);
        const classesBefore = edit.details.classes;
        await saveDetails(edit, { ...patch, timeZone, helpline, utility, classes }, version);
        await removeDroppedClasses(edit, classesBefore);
      });
      return cityInfo(true);
    },
  );

  app.get(
    '/geo/search',
    {
      config: { ...needs('places.search'), rateLimit: perAccountLimit((say) => say.tooManySearches) },
      schema: { querystring: PlaceQuery, response: { 200: z.array(Place) } },
    },
    async ({ query: { q, source } }) => {
      const point = coordinatesIn(q);
      if (point) return [{ text: `${point.lat}, ${point.lng}`, ...point }];
      if (/https?:\/\//i.test(q)) return [];
      return [...ctx.city.findPlaces(q), ...(source ? [] : await geocode(ctx, q))];
    },
  );
};
