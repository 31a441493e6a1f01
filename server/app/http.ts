import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { limits } from '../../domain/limits';
import { ErrorBody } from '../../domain/schemas/common';
import { SECOND } from '../../domain/time';
import { version } from '../../package.json';
import { checkAccess } from '../auth/checkAccess';
import { authRoutes } from '../auth/routes';
import { cashRoutes } from '../cash/routes';
import { changeRoutes } from '../changes/routes';
import { limitWaitsByToken } from '../changes/tokenLimit';
import { closureRoutes, hydrantRoutes, overviewRoutes, staffRoutes } from '../city/adminRoutes';
import { cityRoutes } from '../city/routes';
import { tariffRoutes } from '../city/tariffRoutes';
import { zoneRoutes } from '../city/zoneRoutes';
import { complaintRoutes } from '../complaints/routes';
import { addressRoutes } from '../consumers/addressRoutes';
import { consumerRoutes } from '../consumers/routes';
import { isPublic, requireAccess } from '../core/access/callers';
import type { Api, Routes } from '../core/api/routes';
import type { ServiceContext } from '../core/context';
import { isWritable } from '../db/health';
import { fleetRoutes } from '../fleet/routes';
import { sendError, validatorCompiler } from '../http/errors';
import { excessIn } from '../http/jsonSize';
import { serializerCompiler } from '../http/serializer';
import { serveWebApp } from '../http/web';
import { keyRoutes } from '../keys/routes';
import { metricsRoutes } from '../metrics/routes';
import { notificationRoutes } from '../outbox/routes';
import { quoteRoutes } from '../quotes/routes';
import { invalid, notFound, Refusal } from '../refusal';
import { registerRoutes } from '../register/routes';
import { reportRoutes } from '../reports/routes';
import { requestRoutes } from '../requests/routes';
import { tripRoutes } from '../requests/tripRoutes';
import { trackingRoutes } from '../tracking/routes';
import { waitlistRoutes } from '../waitlist/routes';
import { meRoutes } from './me';

/** For the whole of a call, its body included. */
const ARRIVAL_TIME = 30 * SECOND;

const serviceRoutes: Routes = (app, ctx) => {
  const config = isPublic;
  app.get('/health', { config, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    if (!(await isWritable(ctx))) throw new Refusal('unavailable', (say) => say.readOnly);
    return { status: 'ok' as const };
  });
  app.get('/openapi.json', { config, schema: { hide: true } }, async () => app.swagger());
};

const features = [
  serviceRoutes,
  cityRoutes,
  authRoutes,
  changeRoutes,
  meRoutes,
  notificationRoutes,
  consumerRoutes,
  addressRoutes,
  quoteRoutes,
  requestRoutes,
  waitlistRoutes,
  tripRoutes,
  reportRoutes,
  cashRoutes,
  trackingRoutes,
  fleetRoutes,
  complaintRoutes,
  overviewRoutes,
  hydrantRoutes,
  zoneRoutes,
  tariffRoutes,
  closureRoutes,
  staffRoutes,
  keyRoutes,
  metricsRoutes,
  registerRoutes,
];

function describeApi(app: FastifyInstance) {
  return app.register(swagger, {
    openapi: {
      info: { title: 'Water Tanker Request', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const security = input.route.config?.access === 'public' ? [] : [{ session: [] }];
      const response = { ...(input.schema?.response as object), default: ErrorBody };
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, security, response } });
    },
  });
}

function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label every POST as JSON, also one with no body.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    const excess = excessIn(body);
    if (excess) return done(invalid((say) => say.bounds.json[excess]));
    void parse(request, body, done);
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler(validatorCompiler);
}

/** Builds the HTTP service without listening. */
export async function buildApp(ctx: ServiceContext, extraRoutes: Routes[] = []): Promise<FastifyInstance> {
  const proxies = ctx.settings.TRUST_PROXY;
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    // A zone's id is a name, which can be 80 letters of another script.
    routerOptions: { maxParamLength: 1000 },
    requestTimeout: ARRIVAL_TIME,
    // Node's defaults allow 60 s for the headers, whatever `requestTimeout` is, and look only every 30 s.
    http: { headersTimeout: ARRIVAL_TIME, connectionsCheckingInterval: SECOND / 2 },
    trustProxy: typeof proxies === 'number' ? proxies > 0 && ((_address, hop) => hop < proxies) : proxies,
    frameworkErrors: (error, _request, reply) => void sendError(ctx, error, reply),
  });
  app.addHook('onRoute', requireAccess);
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(ctx, error, reply));
  app.setNotFoundHandler((_request, reply) =>
    sendError(ctx, notFound('page'), reply.header('cache-control', 'no-store')),
  );
  // The route's pattern is logged, never the URL: a search puts a phone number in it.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    ctx.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'call',
    );
    done();
  });

  await describeApi(app);
  await app.register(serveWebApp);
  await app.register(async (api: Api) => {
    acceptJson(api);
    api.decorateRequest('caller');
    api.addHook('onRequest', limitWaitsByToken());
    api.addHook('onRequest', (request, reply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      return checkAccess(ctx, request);
    });
    await api.register(rateLimit, { global: false });
    for (const routes of [...extraRoutes, ...features]) routes(api, ctx);
  });
  return app;
}
