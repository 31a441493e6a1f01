import { pageOf } from '../../domain/schemas/common';
import { Quote, QuoteInput, Tariff, TariffQuery } from '../../domain/schemas/request';
import { consumerOf, consumerOnly } from '../core/access';
import { perAccountLimit } from '../core/rateLimit';
import type { Routes } from '../core/routes';
import { createQuote, offerFor } from './quotes';

export const quoteRoutes: Routes = (app, ctx) => {
  app.get(
    '/tariffs',
    { config: consumerOnly, schema: { querystring: TariffQuery, response: { 200: pageOf(Tariff) } } },
    async (request) => {
      const { tariffs } = await offerFor(ctx, consumerOf(request).consumerId, request.query.addressId);
      return { items: tariffs, nextCursor: null };
    },
  );

  app.post(
    '/quotes',
    {
      config: { ...consumerOnly, rateLimit: perAccountLimit((say) => say.tooManyQuotes) },
      schema: { body: QuoteInput, response: { 200: Quote } },
    },
    (request) => createQuote(ctx, consumerOf(request).consumerId, request.body),
  );
};
