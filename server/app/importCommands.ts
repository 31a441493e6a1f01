import type { Command } from 'commander';
import { fields } from '../../domain/fields';
import { inCity } from './inCity';

export function addImportCommands(program: Command): void {
  const imports = program.command('import').description('read a CSV or .xlsx file');

  imports
    .command('register')
    .description("add and update rows of the utility's billing register")
    .argument('<file>')
    .option('--dry-run', 'print what would change, and change nothing')
    .action((file: string, { dryRun = false }) =>
      inCity(
        async (ctx) => {
          const { importFile } = await import('../sheets/command');
          const { registerImport } = await import('../register/import');
          return importFile(file, registerImport(ctx, { role: 'command' }), dryRun);
        },
        { isImporting: true, onlyReads: dryRun },
      ),
    );

  imports
    .command('fleet')
    .description("add and update a hydrant's tankers and their usual drivers")
    .argument('<file>')
    .requiredOption('--hydrant <code>')
    .option('--dry-run', 'print what would change, and change nothing')
    .action((file: string, { hydrant, dryRun = false }: { hydrant: string; dryRun?: boolean }) =>
      inCity(
        async (ctx) => {
          const { importFile } = await import('../sheets/command');
          const { fleetImport } = await import('../fleet/import');
          return importFile(file, fleetImport(ctx, { role: 'command' }, fields.hydrantCode.clean(hydrant)), dryRun);
        },
        { onlyReads: dryRun },
      ),
    );
}
