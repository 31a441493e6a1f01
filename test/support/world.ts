import { onTestFinished } from 'vitest';
import { announceDeadlines } from '../../server/changes/deadlines';
import { changeCity } from '../../server/city/edit';
import { makeAdmin } from '../../server/city/staff';
import { applyCity } from '../../server/cityFile/apply';
import { readCityFile } from '../../server/cityFile/read';
import { refreshCity } from '../../server/core/loadedCity/city';
import { createContext } from '../../server/core/context';
import { openDatabase } from '../../server/db/open';
import { buildApp } from '../../server/app/http';
import { createLog } from '../../server/log';
import { closeUnanswered } from '../../server/requests/actions';
import { notifyLate } from '../../server/requests/lateNotices';
import { readServiceSettings } from '../../server/settings';
import { liveProviders } from '../../server/app/service';
import { eraseOldTexts } from '../../server/outbox/erase';
import { checkDeliveries, releaseFailedTexts } from '../../server/outbox/followUps';
import { sendDuePushes } from '../../server/outbox/pushes';
import { sendDueTexts } from '../../server/outbox/texts';
import { flagLongTrips } from '../../server/trips/flags';
import { endLapsedEntries, serveWaitlists } from '../../server/waitlist/serve';
import { writeCity } from './city';
import { START } from './clock';
import { people } from './people';
import { startProviders } from './providers';
import { migratedDatabase, scratchDir } from './scratch';

/** The real service in this process, with a clock and jobs that the test moves. */
export async function startWorld({ city, env, databaseUrl, push } = {}) {
  const dir = scratchDir();
  const providers = await startProviders();
  const settings = readServiceSettings({ ...providers.env, ...(push && providers.pushEnv(push.keys)), ...env });
  const address = databaseUrl ?? (await migratedDatabase(dir));
  const database = await openDatabase(address, { create: true });
  const apply = async (edit, options) => applyCity(database, await readCityFile(writeCity(dir, edit)), options);
  if (!databaseUrl) await apply(city);

  let time = START;
  const logs = [];
  const routes = [];
  const ctx = {
    ...(await createContext(database, () => time)),
    settings,
    secret: settings.TANKER_SECRET,
    ...(await liveProviders(settings, () => time)),
    log: createLog('info', { write: (line) => logs.push(line) }),
  };
  const listRoutes = (api) => api.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  const app = await buildApp(ctx, [listRoutes]);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await providers.stop();
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await database.close();
  });

  async function runJobs() {
    const jobs = [
      closeUnanswered,
      notifyLate,
      endLapsedEntries,
      serveWaitlists,
      sendDueTexts,
      releaseFailedTexts,
      sendDueTexts,
      sendDuePushes,
      checkDeliveries,
      eraseOldTexts,
      flagLongTrips,
      announceDeadlines,
    ];
    for (const job of jobs) while (await job(ctx));
  }

  const addAdmin = (mobile, name) =>
    changeCity(ctx, { role: 'command' }, (edit) => makeAdmin(edit, mobile, name, ctx.secret));

  return {
    ...people(url, providers, { now: ctx.now, addAdmin }),
    url,
    databaseUrl: address,
    ctx,
    providers,
    logs,
    routes,
    runJobs,
    transact: database.transact,
    rows: (table) => database.db.selectFrom(table).selectAll().execute(),
    /** Puts rows in the billing register. */
    addRows: (...rows) =>
      ctx.transact((trx) =>
        trx
          .insertInto('register')
          .values(rows.map((row) => ({ name: 'Bill payer', mobile: null, address: null, ...row })))
          .execute(),
      ),
    /** The token in the last link that this driver was texted. */
    async tripToken({ phone }) {
      await runJobs();
      return [
        ...providers
          .textsTo(phone)
          .join('\n')
          .matchAll(/\/app\/trip\/(\S+)/g),
      ].at(-1)[1];
    },
    setTime: (iso) => void (time = Date.parse(iso)),
    /** Moves the clock on, and does the work that has come due. */
    async pass(span) {
      time += span;
      await runJobs();
    },
    async loadCity(edit, options) {
      const { entries } = await apply(edit, options);
      await refreshCity(ctx);
      return entries.length > 0;
    },
  };
}
