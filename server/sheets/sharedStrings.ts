import { openScratch } from './scratch';
import { badFile } from './sheet';

/** Cells mostly ask for texts in order, so these are stored and fetched some at a time. */
const BLOCK = 16;
const BLOCKS_HELD = 61;
/** XML cannot hold it. */
const SEPARATOR = '\0';

/** The texts that a workbook's cells refer to by number. They can be most of its size, so they wait outside memory. */
export function openSharedStrings() {
  const scratch = openScratch('blocks (id integer primary key, texts text)', 2 ** 20);
  const store = scratch.prepare('insert into blocks values (?, ?)');
  const fetch = scratch.prepare<[number], string>('select texts from blocks where id = ?').pluck();
  const held: { id: number; texts: string[] }[] = [];
  const last = { id: 0, texts: [] as string[] };

  function block(id: number): string[] {
    if (id === last.id) return last.texts;
    const known = held[id % BLOCKS_HELD];
    if (known?.id === id) return known.texts;
    return (held[id % BLOCKS_HELD] = { id, texts: fetch.get(id)?.split(SEPARATOR) ?? [] }).texts;
  }
  return {
    add(text: string): void {
      if (text.includes(SEPARATOR)) throw badFile((say) => say.notWorkbook);
      if (last.texts.push(text) === BLOCK) store.run(last.id++, last.texts.splice(0).join(SEPARATOR));
    },
    at(index: number): string {
      const text = block(Math.floor(index / BLOCK))[index % BLOCK];
      if (text === undefined) throw badFile((say) => say.notWorkbook);
      return text;
    },
    close: () => void scratch.close(),
  };
}

export type SharedStrings = ReturnType<typeof openSharedStrings>;
