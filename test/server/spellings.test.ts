import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { startWorld } from '../support/world';

async function hydrantWith(...people) {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '999' } });
  const desk = await world.clerk();
  const owners = [];
  for (const [name, text] of people) {
    owners.push(await world.resident({ name, address: { label: 'Home', text, ...pins.east } }));
    await owners.at(-1).book();
  }
  /** The places, among these people, of those who are found. */
  async function find(q) {
    const { items } = await desk.get(`/requests?q=${encodeURIComponent(q)}`);
    return items.map(({ requestNo }) => Number(requestNo.slice(2)) - 100_001).sort();
  }
  return { world, desk, owners, find };
}

test('a search finds a name or address in any of its spellings, whichever was stored', async () => {
  const { find } = await hydrantWith(
    ['علی', 'مکان ۴۵'],
    ['علي', 'House 45'],
    ['D’Souza', 'Flat B-12'],
    ["D'Souza", 'Flat B12'],
    ['مُحَمَّد', 'مكان ٤٥'],
    ['Émile', 'Flat B-13'],
  );
  const searches = [
    [
      ['علی', 'علي'],
      [0, 1],
    ],
    [
      ['45', '۴۵', '٤٥'],
      [0, 1, 4],
    ],
    [['مکان 45'], [0, 4]],
    [
      ["D'Souza", 'D’Souza', 'dsouza'],
      [2, 3],
    ],
    [
      ['B12', 'B-12', 'b 12', 'B–۱۲'],
      [2, 3],
    ],
    [['محمد', 'مُحمد'], [4]],
    [['Émile', 'émile'], [5]],
    // The end of a name and the start of an address are not one word.
    [['Souza Flat', '-', '%', '_', 'B-14'], []],
  ];
  for (const [spellings, found] of searches) for (const q of spellings) expect(await find(q), q).toEqual(found);
});

test('the longest search, of letters that each have another spelling, is answered', async () => {
  const letters = (first) => Array.from({ length: 80 }, (_, index) => String.fromCodePoint(first + index)).join('');
  const { find } = await hydrantWith([letters(0x1e00), 'House 1']);
  expect(await find(letters(0x1e00))).toEqual([0]);
  expect(await find(letters(0x621))).toEqual([]);
});

test('a mobile that was copied from a link signs in, and is found', async () => {
  const { world, desk, owners, find } = await hydrantWith(['Sana Awan', 'House 1']);
  const { mobile, id } = owners[0];
  for (const q of [`tel:${mobile}`, ` TEL://0${mobile.slice(3)}`, `tel:%2B92%20${mobile.slice(3)}`]) {
    expect(await find(q), q).toEqual([0]);
    expect((await desk.get(`/consumers?q=${encodeURIComponent(q)}`)).items, q).toMatchObject([{ id }]);
  }
  await world.nobody.ok('POST', '/auth/otp', { mobile: 'tel:+92-300-7654321' });
  expect(world.providers.lastCode('+923007654321')).toMatch(/^\d{6}$/);
});
