import { InvalidArgumentError, type Command } from 'commander';
import { fields } from '../../domain/fields';
import { readWhole } from '../../domain/reading';
import type { Context, KeyedContext } from '../core/context';
import { readSecret } from '../settings';
import type { ImportOptions } from '../sheets/command';
import { inCity } from './inCity';

function lineNumber(text: string): number {
  const line = readWhole(text);
  if (!line) throw new InvalidArgumentError("It is a line's number, such as 3.");
  return line;
}

/** Only a link that could inherit a deleted account's hold needs the secret, so other imports run without one. */
const withSecret = (ctx: Context): KeyedContext => ({
  ...ctx,
  get secret() {
    return readSecret(process.env);
  },
});

export function addImportCommands(program: Command): void {
  const imports = program.command('import').description('read a CSV, .xlsx or .xls file');
  const importOf = (name: string, example: string): Command =>
    imports
      .command(name)
      .argument('<file>')
      .option('--dry-run', 'print what would change, and change nothing')
      .option(
        '--column <column=header>',
        `read a column from this header, as in "${example}"; give it once for each`,
        (pair: string, before: string[] = []) => [...before, pair],
      )
      .option('--header-row <line>', 'the line that names the columns', lineNumber)
      .option('--encoding <name>', 'of text that is not UTF-8, such as windows-1256')
      .option('--list-passed-over', 'print the titles, headers, totals and footers too');

  importOf('register', 'Consumer No=Acc No')
    .description("add and update rows of the utility's billing register")
    .action((file: string, options: ImportOptions) =>
      inCity(
        async (ctx) => {
          const { importFile } = await import('../sheets/command');
          const { registerImport } = await import('../register/import');
          return importFile(file, registerImport(withSecret(ctx), { role: 'command' }), options);
        },
        { isImporting: true, onlyReads: options.dryRun },
      ),
    );

  importOf('fleet', 'Plate=Reg No')
    .description("add and update a hydrant's tankers and their usual drivers")
    .requiredOption('--hydrant <code>')
    .action((file: string, options: ImportOptions & { hydrant: string }) =>
      inCity(
        async (ctx) => {
          const { importFile } = await import('../sheets/command');
          const { fleetImport } = await import('../fleet/import');
          const hydrantId = fields.hydrantCode.clean(options.hydrant);
          return importFile(file, fleetImport(ctx, { role: 'command' }, hydrantId), options);
        },
        { onlyReads: options.dryRun },
      ),
    );
}
