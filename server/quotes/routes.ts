import { Quote, QuoteInput } from '../../domain/schemas/request';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { perAccountLimit } from '../core/api/rateLimit';
import type { Routes } from '../core/api/routes';
import { createQuote } from './quotes';

export const quoteRoutes: Routes = (app, ctx) => {
  app.post(
    '/quotes',
    {
      config: { ...needs('requests.book'), rateLimit: perAccountLimit((say) => say.tooManyQuotes) },
      schema: { body: QuoteInput, response: { 200: Quote } },
    },
    async (call) => createQuote(ctx, viewerOf(call), consumerIdOf(call, call.body.consumerId), call.body),
  );
};
