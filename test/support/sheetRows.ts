import { columnsFor } from '../../server/register/columns';
import { readChoice } from '../../server/sheets/choices';
import { withWorkbook } from '../../server/sheets/formats';
import { planReading } from '../../server/sheets/plan';
import { openTable } from '../../server/sheets/table';
import { en } from '../../server/words';

export const csv = (rows, separator = ',', end = '\n') => rows.map((cells) => cells.join(separator)).join(end);

/** The rows of a file that are not passed over, as the importers are handed them. */
export function readRows(file, { columns = columnsFor({ hasClasses: false }), ...choice } = {}) {
  const source = Buffer.from(file);
  const remembered = { encodings: [], find: () => undefined };
  return withWorkbook(source, 2 ** 20, async (sheets) => {
    const plan = await planReading(source, sheets, { columns, choice: readChoice(choice, columns), remembered });
    const rows = [];
    for await (const some of openTable(plan).rows()) rows.push(...some.filter((row) => !row.isPassedOver));
    return rows.map(({ line, cells, fault, flaws }) => ({
      line,
      ...cells,
      ...(fault && { fault: fault(en) }),
      ...(flaws && { flaw: [...flaws.values()].map((flaw) => flaw(en)).join(' ') }),
    }));
  });
}
