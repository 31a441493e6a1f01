import { z } from 'zod';
import { CityInfo, Place, PlaceQuery } from '../../domain/schemas/city';
import { geocode } from '../geo/google';
import { anySession } from '../http/access';
import { perSessionLimit } from '../http/rateLimit';
import type { Routes } from '../http/routes';

export const cityRoutes: Routes = (app, ctx) => {
  const demo = app.hasRoute({ method: 'GET', url: '/demo' });

  app.get('/city', { config: { access: 'public' }, schema: { response: { 200: CityInfo } } }, async () => {
    const { name, country, currency, timeZone, helpline, bounds, places } = ctx.city;
    const { today, days } = ctx.city.calendar(ctx.now());
    const tileUrl = ctx.settings.TILE_URL ?? null;
    return { name, country, currency, timeZone, helpline, bounds, places, tileUrl, today, days, demo };
  });

  app.get(
    '/geo/search',
    {
      config: { access: anySession, rateLimit: perSessionLimit('searches') },
      schema: { querystring: PlaceQuery, response: { 200: z.array(Place) } },
    },
    async ({ query }) => [...ctx.city.findPlaces(query.q), ...(query.source ? [] : await geocode(ctx, query.q))],
  );
};
