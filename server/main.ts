import { program } from 'commander';
import { pipeline } from 'node:stream/promises';
import { fields } from '../domain/fields';
import { limits } from '../domain/limits';
import { optional, typed } from '../domain/schemas/common';
import { Period } from '../domain/schemas/report';
import { version } from '../package.json';
import { addImportCommands } from './app/importCommands';
import { databaseUrl, inCity, withDatabase } from './app/inCity';
import { addKeyCommands } from './app/keyCommands';
import { qrCode } from './app/qrCode';
import { recoverFromRestore } from './app/restored';
import { issueStaffCode, unlock } from './auth/codes';
import { changeCity } from './city/edit';
import { makeAdmin } from './city/staff';
import { createContext } from './core/context';
import { requireMobile } from './core/lookup/mobile';
import { backUp } from './db/backup';
import { openDatabase } from './db/open';
import { validated } from './http/errors';
import { Fault } from './refusal';
import { closeAsAdmin } from './requests/actions';
import { readSecret, readServiceSettings, readSettings } from './settings';

const DEMO_DATABASE = 'tanker-demo.db';

program
  .name('tanker')
  .description('Water tanker booking and dispatch. Settings are environment variables.')
  .version(version);

// The HTTP stack and the readers of files are imported on demand, so that the other commands start quickly.
program
  .command('demo')
  .description(`serve a made-up city from ${DEMO_DATABASE}, on 127.0.0.1, sending no texts`)
  .action(async () => {
    const settings = readSettings({ ...process.env, DATABASE_URL: DEMO_DATABASE });
    const { runDemo } = await import('./app/demo');
    await withDatabase(openDatabase(settings.DATABASE_URL, { create: true }), (database) =>
      runDemo(database, settings),
    );
  });

program
  .command('serve')
  .description('run the service')
  .action(async () => {
    const settings = readServiceSettings(process.env);
    const { liveProviders, runService } = await import('./app/service');
    const { createLog } = await import('./log');
    await withDatabase(openDatabase(settings.DATABASE_URL), async (database) => {
      const ctx = await createContext(database);
      const log = createLog('info');
      const service = { settings, secret: settings.TANKER_SECRET, log };
      await runService({ ...ctx, ...service, ...(await liveProviders(settings, ctx.now)) }, (address) =>
        log.info({ address, app: `${address}/app/` }, 'listening'),
      );
    });
  });

program
  .command('init')
  .description('write a city file to start from')
  .argument('[file]', 'where', 'city.yaml')
  .action(async (file: string) => {
    const { writeStartingFile } = await import('./cityFile/init');
    await writeStartingFile(file);
    console.log(`Wrote ${file}. Make it your city, then run: tanker load ${file}`);
  });

program
  .command('load')
  .description('check a city file and apply all of it or none')
  .argument('<file>')
  .option('--dry-run', 'print what would change, and change nothing')
  .option('--overwrite', 'load it even if that undoes changes made on screen')
  .action(async (file: string, options: { dryRun?: boolean; overwrite?: boolean }) => {
    const { loadCity } = await import('./cityFile/load');
    console.log(await loadCity(file, databaseUrl(), options));
  });

program
  .command('export')
  .description('write the city as it is now to city.yaml and zones.geojson')
  .argument('<dir>')
  .action(async (dir: string) => {
    const { exportCity } = await import('./cityFile/export');
    await inCity(async (ctx) => `Wrote ${(await exportCity(ctx, dir)).join(' and ')}.`, { onlyReads: true });
  });

program
  .command('admin')
  .description('administrators')
  .command('add')
  .description('make an administrator, or give one a new second factor')
  .argument('<mobile>')
  .option('--name <name>', 'needed for a new one')
  .action((mobile: string, options: { name?: string }) =>
    inCity(async (ctx) => {
      const secret = readSecret(process.env);
      const name = validated(optional(typed(fields.name)), options.name ?? '');
      const address = await changeCity(ctx, { role: 'command' }, (edit) => makeAdmin(edit, mobile, name, secret));
      return `${qrCode(address)}\n${address}\n\nScan this with an authenticator app. It is not shown again.`;
    }),
  );

addKeyCommands(program);
addImportCommands(program);

program
  .command('report')
  .description('reports')
  .command('trips')
  .description('print a CSV with a row for each trip')
  .requiredOption('--from <date>', 'the first day, such as 2027-01-01')
  .requiredOption('--to <date>', 'the last day')
  .option('--hydrant <code>')
  .action(({ from, to, hydrant }: { from: string; to: string; hydrant?: string }) =>
    withDatabase(openDatabase(databaseUrl(), { onlyReads: true }), async (database) => {
      const { tripsCsv } = await import('./reports/tripsCsv');
      const period = validated(Period, { from, to, hydrantId: hydrant && fields.hydrantCode.clean(hydrant) });
      await pipeline(tripsCsv(await createContext(database), period), process.stdout);
    }),
  );

program
  .command('close')
  .description('close an open request and text its consumer')
  .argument('<request-no>')
  .requiredOption('--reason <text>', 'why; the consumer sees it')
  .action((typedNo: string, { reason }: { reason: string }) =>
    inCity(async (ctx) => `${await closeAsAdmin(ctx, typedNo, reason)} is closed. The service texts the consumer.`),
  );

program
  .command('unlock')
  .description("clear a mobile's sign-in lock and its counts")
  .argument('<mobile>')
  .action((given: string) =>
    inCity(async (ctx) => {
      const mobile = requireMobile(given, ctx.city.country, 'mobile');
      await unlock(ctx, { role: 'command' }, mobile);
      return `${mobile} can ask for a new code now.`;
    }),
  );

program
  .command('code')
  .description('print a sign-in code for a staff mobile, for when texts are down')
  .argument('<mobile>')
  .action((given: string) =>
    inCity(async (ctx) => {
      const mobile = requireMobile(given, ctx.city.country, 'mobile');
      const { code, isLocked } = await issueStaffCode(ctx, readSecret(process.env), mobile);
      const use = `${code} works once, for ${limits.codeMinutes} minutes. On Sign in, type the mobile and tap "I have a code".`;
      return isLocked
        ? `${use}\nWrong codes have locked this mobile on some devices. To lift that, run: tanker unlock ${mobile}`
        : use;
    }),
  );

program
  .command('restored')
  .description('after a restore: skip issued numbers, sign staff out, and drop the texts that were waiting')
  .action(() => inCity(recoverFromRestore, { isPatient: true }));

program
  .command('backup')
  .description('copy a live SQLite database to a new file')
  .argument('<file>')
  .action(async (file: string) => {
    await backUp(databaseUrl(), file);
    console.log(`Backed up to ${file}.`);
  });

program
  .command('copy')
  .description("copy a stopped service's SQLite database into an empty PostgreSQL one")
  .argument('<url>', 'such as postgres://tanker@127.0.0.1/tanker')
  .action(async (url: string) => {
    const { copyToPostgres } = await import('./db/copy/copy');
    console.log(await copyToPostgres(databaseUrl(), url));
  });

try {
  await program.parseAsync();
} catch (error) {
  // Errors from the system and the database carry a code, and say enough without a stack.
  const isExplained = error instanceof Fault || (error instanceof Error && 'code' in error);
  console.error(isExplained ? error.message : error);
  process.exitCode = 1;
}
