import { sql, type Migration } from 'kysely';

export const languages: Migration = {
  async up(db) {
    const statements = [
      `alter table city add column languages text not null default '["en"]'`,
      'alter table city add column utility text',
      'alter table drivers add column language text',
    ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
};
