import { Option, type Command } from 'commander';
import { fields } from '../../domain/fields';
import { KeyInput, KeyRole } from '../../domain/schemas/keys';
import { noKey } from '../core/writes/idempotency';
import { validated } from '../http/errors';
import { addKey, keyNamed, listKeys, removeKey } from '../keys/keys';
import { Fault } from '../refusal';
import { inCity } from './inCity';

const operator = { role: 'command' } as const;

export function addKeyCommands(program: Command): void {
  const keys = program.command('key').description('keys, with which other programs call the API');

  keys
    .command('add')
    .description('make a key, and print its token')
    .argument('<name>')
    .addOption(new Option('--role <role>').choices(KeyRole.options).makeOptionMandatory())
    .action((name: string, { role }: { role: KeyRole }) =>
      inCity(async (ctx) => {
        const { record } = await addKey(ctx, operator, validated(KeyInput, { name, role }), noKey);
        return `Send this as "Authorization: Bearer TOKEN". It is not shown again.\n${record.token}`;
      }),
    );

  keys
    .command('list')
    .description("print each key's name, role and time of making")
    .action(() =>
      inCity(
        async ({ db }) => {
          const lines = (await listKeys(db)).map(({ name, role, createdAt }) => [name, role, createdAt].join('\t'));
          return lines.join('\n') || 'There are no keys.';
        },
        { onlyReads: true },
      ),
    );

  keys
    .command('remove')
    .description('stop a key from working')
    .argument('<name>')
    .action((name: string) =>
      inCity(async (ctx) => {
        const key = await keyNamed(ctx.db, fields.name.clean(name));
        if (!key) throw new Fault(`There is no key named "${name}". To see them, run: tanker key list`);
        await removeKey(ctx, operator, key.id);
        return `${key.name} no longer works.`;
      }),
    );
}
