// Figures for Prometheus. A label holds only a route's pattern, a status, or the name of a provider or a hydrant.
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import * as z from 'zod';
import { SECOND } from '../../domain/time';
import { needs } from '../core/access/callers';
import type { Api, Routes } from '../core/api/routes';
import type { Context } from '../core/context';
import { providerFailures } from '../providers/failures';
import { readHydrantBacklogs, readWaitingTexts } from './backlogs';

function watchCalls(app: Api, registers: Registry[]): void {
  const calls = new Counter({
    name: 'tanker_calls_total',
    help: 'API calls that this process has answered.',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const times = new Histogram({
    name: 'tanker_call_duration_seconds',
    help: 'How long they took. /changes waits for news on purpose.',
    labelNames: ['method', 'route'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 30],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url;
    calls.inc({ method, route, status: reply.statusCode });
    times.observe({ method, route }, reply.elapsedTime / SECOND);
    done();
  });
}

function watchProviders(registers: Registry[]): void {
  new Counter({
    name: 'tanker_provider_failures_total',
    help: 'Calls that a provider failed, in this process.',
    labelNames: ['provider'],
    registers,
    collect() {
      this.reset();
      for (const [provider, failures] of Object.entries(providerFailures)) this.inc({ provider }, failures);
    },
  });
}

/** The function returned reads them afresh. */
function watchBacklogs(ctx: Context, registers: Registry[]): () => Promise<void> {
  const gauge = (name: string, help: string, ...labelNames: string[]) =>
    new Gauge({ name, help, labelNames, registers });
  const textsWaiting = gauge('tanker_texts_waiting', 'Texts that the provider has yet to take.');
  const oldestText = gauge('tanker_oldest_text_age_seconds', 'How long the oldest of them has waited.');
  const open = gauge('tanker_open_requests', 'Requests that have not ended.', 'hydrant');
  const late = gauge('tanker_late_requests', 'Requests still waiting after their day has ended.', 'hydrant');
  const waiting = gauge('tanker_waitlist_entries', 'Consumers on the waiting list.', 'hydrant');

  return async () => {
    const [texts, backlogs] = await Promise.all([readWaitingTexts(ctx), readHydrantBacklogs(ctx)]);
    textsWaiting.set(texts.count);
    oldestText.set(texts.oldestSeconds);
    // A hydrant may have been dropped since the last scrape.
    for (const byHydrant of [open, late, waiting]) byHydrant.reset();
    for (const { hydrant, ...counts } of backlogs) {
      open.set({ hydrant }, counts.open);
      late.set({ hydrant }, counts.late);
      waiting.set({ hydrant }, counts.waiting);
    }
  };
}

export const metricsRoutes: Routes = (app, ctx) => {
  const registry = new Registry();
  watchCalls(app, [registry]);
  watchProviders([registry]);
  const readBacklogs = watchBacklogs(ctx, [registry]);

  const scrape = { description: "In Prometheus's text format.", content: { 'text/plain': { schema: z.string() } } };
  app.get(
    '/metrics',
    { config: needs('metrics.read'), schema: { response: { 200: scrape } } },
    async (_call, reply) => {
      await readBacklogs();
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
};
