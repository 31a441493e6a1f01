import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import * as z from 'zod';
import type { Page } from '../../../domain/schemas/common';
import type { Context, ServiceContext } from '../context';
import { refreshCity, type City } from '../loadedCity/city';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one feature's routes. */
export type Routes = (app: Api, ctx: ServiceContext) => void;

export const noContent = { 204: z.undefined().describe('Done.') };

/** A list that is short enough to be one page. */
export const whole = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });

/** For a read that an app makes on hearing of a change, perhaps from another process, and will not make again. */
export async function freshCity(ctx: Context): Promise<City> {
  await refreshCity(ctx);
  return ctx.city;
}
