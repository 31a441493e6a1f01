import type { Migration } from 'kysely';
import { DAY } from '../../../domain/time';
import type { Dialect } from '../dialect';
import { rebuild, run } from './statements';

const oneTableOfGuesses = [
  `create table locks (
    mobile text not null, device text not null, at bigint not null, "lockedUntil" bigint not null)`,
  'create index locks_of_mobile on locks (mobile)',
  'insert into locks select mobile, device, at, "lockedUntil" from guesses where "lockedUntil" > 0',

  `create table guesses_next (
    owner text not null, secret text not null, "valueHash" text not null, "expiresAt" bigint)`,
  `insert into guesses_next select mobile, 'signIn ' || device, '', at + ${DAY} from guesses where "lockedUntil" = 0`,
  `insert into guesses_next select id, 'deliveryCode', '', null from requests
    cross join (select 1 as n union select 2 union select 3 union select 4 union select 5) tries
    where "wrongCodes" > 0 and n <= "wrongCodes"`,
  'drop table guesses',
  'alter table guesses_next rename to guesses',
  'create index guesses_of_owner on guesses (owner, secret)',
  'create index guesses_by_expiry on guesses ("expiresAt") where "expiresAt" is not null',
  // To drop the count and add a flag, SQLite would rewrite every request.
  'alter table requests rename column "wrongCodes" to "codeLocked"',
  `update requests set "codeLocked" = case when "codeLocked" < 5 then 0 else 1 end
    where id in (select owner from guesses where secret = 'deliveryCode')`,
  // These do not carry over: nothing says whether they are older than the day after which they are forgotten.
  'alter table sessions drop column "wrongChoices"',
  `alter table sessions add column opened text not null default '[]'`,
];

const lookUpsAndUnlinks = [
  `create table "lookUps" (account text not null, found text not null, at bigint not null, primary key (account, found))`,
  'create index look_ups_by_time on "lookUps" (at)',

  `create table unlinks (
    number text not null,
    "consumerId" text not null references consumers (id),
    mobile text,
    primary key (number, "consumerId"))`,
  `insert into unlinks select number, id, case when register.mobile = consumers.mobile then register.mobile end
    from consumers join register on number = "existingConsumerNo"
    where link = 'none' and id in (select "recordId" from audit where action = 'refuse' and before like '%"verified"%')`,
];

export const guards = (dialect: Dialect): Migration => ({
  async up(db) {
    await run(db, ...oneTableOfGuesses, ...lookUpsAndUnlinks);

    await rebuild(db, dialect, 'events', {
      columns: `"requestSeq" bigint not null, at bigint not null, action text not null, "by" text not null,
        "staffId" text, "staffName" text, details text`,
      references: { requestSeq: 'requests (seq)', staffId: 'staff (id)' },
      fill: `(seq, "requestSeq", at, action, "by", "staffId", "staffName", details)
        select seq, "requestSeq", at, action, "by", "staffId", name, details from events left join staff on id = "staffId"`,
    });
    await run(
      db,
      'create index events_of_request on events ("requestSeq")',
      ...['audit', 'complaints'].flatMap((table) => [
        `alter table ${table} add column "staffName" text`,
        `update ${table} set "staffName" = (select name from staff where staff.id = "staffId") where "staffId" is not null`,
      ]),
    );
  },
});
