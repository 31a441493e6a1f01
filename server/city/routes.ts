import { z } from 'zod';
import { coordinatesIn } from '../../domain/coordinates';
import { CityInfo, CityQuery, Place, PlaceQuery } from '../../domain/schemas/city';
import { geocode } from '../providers/google';
import { anySession } from '../core/access';
import { perAccountLimit } from '../core/rateLimit';
import type { Routes } from '../core/routes';

export const cityRoutes: Routes = (app, ctx) => {
  const demo = app.hasRoute({ method: 'GET', url: '/demo' });

  app.get(
    '/city',
    { config: { access: 'public' }, schema: { querystring: CityQuery, response: { 200: CityInfo } } },
    async ({ query }) => {
      const { today, days } = ctx.city.calendar(ctx.now());
      const tileUrl = ctx.settings.TILE_URL ?? null;
      return { ...ctx.city, places: query.brief ? [] : ctx.city.places, tileUrl, today, days, demo };
    },
  );

  app.get(
    '/geo/search',
    {
      config: { access: anySession, rateLimit: perAccountLimit((say) => say.tooManySearches) },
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
