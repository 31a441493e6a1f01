import { pageOf } from '../../domain/schemas/common';
import { Day, Quote, QuoteInput } from '../../domain/schemas/request';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { perAccountLimit } from '../core/api/rateLimit';
import { freshCity, whole, type Routes } from '../core/api/routes';
import { createQuote, daysFor, offerFor } from './quotes';

export const quoteRoutes: Routes = (app, ctx) => {
  app.post(
    '/quotes',
    {
      config: { ...needs('requests.book'), rateLimit: perAccountLimit((say) => say.tooManyQuotes) },
      schema: { body: QuoteInput, response: { 200: Quote } },
    },
    async (call) => createQuote(ctx, viewerOf(call), consumerIdOf(call, call.body.consumerId), call.body),
  );

  // A quote's days as they are now. A new quote would give them too, but could change the price.
  app.get(
    '/days',
    {
      config: needs('tariffs.read'),
      schema: { querystring: QuoteInput.omit({ tankerSize: true }), response: { 200: pageOf(Day) } },
    },
    async (call) => {
      const { consumerId, addressId } = call.query;
      await freshCity(ctx);
      const { consumer, hydrant } = await offerFor(ctx, viewerOf(call), consumerIdOf(call, consumerId), addressId);
      return whole(await daysFor(ctx, ctx.db, consumer, hydrant.id));
    },
  );
};
