import type { Dialect } from '../dialect';

interface Watch {
  /** The kind of record that apps are told of. */
  kind: string;
  /** Selects the record's id, its consumer and its hydrant, given the name of the changed row. */
  select(row: 'old' | 'new'): string;
  events?: string[];
}

/** Triggers that write each change of a table to the change log, so that no command or job can forget to. */
export function logChanges(dialect: Dialect, table: string, watch: Watch): string[] {
  const { kind, select, events = ['insert', 'update', 'delete'] } = watch;
  return events.flatMap((event) => {
    const [verb] = event.split(' ');
    // An update tells both hydrants, where it moves a record from one to another.
    const rows =
      verb === 'insert' ? (['new'] as const) : verb === 'delete' ? (['old'] as const) : (['old', 'new'] as const);
    const selects = rows.map((row) => `select '${kind}', ${select(row)}`).join(' union ');
    const statement = `insert into changes (kind, id, "consumerId", "hydrantId") ${selects}`;
    return dialect.trigger(`log_${table}_${verb}`, event, table, statement);
  });
}
