import { Quote, QuoteInput } from '../../domain/schemas/request';
import { consumerOf, consumerOnly } from '../core/access';
import { perAccountLimit } from '../core/rateLimit';
import type { Routes } from '../core/routes';
import { createQuote } from './quotes';

export const quoteRoutes: Routes = (app, ctx) => {
  app.post(
    '/quotes',
    {
      config: { ...consumerOnly, rateLimit: perAccountLimit((say) => say.tooManyQuotes) },
      schema: { body: QuoteInput, response: { 200: Quote } },
    },
    (request) => createQuote(ctx, consumerOf(request).consumerId, request.body),
  );
};
