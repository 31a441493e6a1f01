import { readdirSync } from 'node:fs';
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

test('src/ holds exactly its four folders', () => {
  expect(readdirSync('src').filter((name) => !name.startsWith('.'))).toEqual(['components', 'store', 'utils', 'views']);
});

test.each([
  ['src/components/map/x.ts', '../../store/api', 1],
  ['src/store/x.ts', '../components/Text', 1],
  ['src/utils/x.ts', 'react', 1],
  ['src/views/x.ts', '../../server/log', 1],
  ['src/views/x.ts', '../../domain/schemas/request', 1],
  ['domain/x.ts', 'node:fs', 1],
  ['server/x.ts', '../src/utils/strings', 1],
  ['server/http/x.ts', '../requests/routes', 1],
  ['server/auth/x.ts', '../consumers/consumers', 1],
  ['server/complaints/x.ts', '../requests/change', 1],
  ['server/log.ts', './core/context', 1],
  ['server/requests/x.ts', '../complaints/file', 0],
  ['src/views/x.ts', '../store/api', 0],
  ['src/views/x.ts', './admin/AdminRoot', 0],
  ['src/views/admin/zones/x.ts', '../../staff/lists/TablePage', 0],
  ['src/views/staff/x.ts', './fleet/FleetScreen', 0],
  ['src/views/staff/fleet/x.ts', '../staffScreens', 1],
  ['src/views/staff/lists/x.ts', '../callers/FindScreen', 1],
  ['src/views/navigation/x.ts', '../resident/requests/HomeScreen', 1],
  ['src/views/navigation/x.ts', '../App', 1],
  ['src/views/admin/x.ts', '../desk/QueueScreen', 1],
  ['src/views/resident/x.ts', '../staff/lists/TablePage', 1],
  ['src/views/unlisted/x.ts', '../navigation/routes', 1],
  ['src/views/unlisted/x.ts', '../../../server/log', 1],
  ['src/views/admin/unlisted/x.ts', '../zones/ZoneScreen', 1],
  ['src/views/admin/x.ts', './unlisted/y', 1],
  ['src/views/x.ts', './unlisted/y', 1],
])('the lint rule on %s importing %s', async (filePath, source, count) => {
  const [{ messages }] = await new ESLint().lintText(`export { x } from '${source}';`, { filePath });
  expect(messages.filter(({ ruleId }) => ruleId?.endsWith('no-restricted-imports'))).toHaveLength(count);
});

test.each([
  ['const [a, b] = [1, 2];', 1],
  ['const [a, b] = [1, 2] as const;', 1],
  ['const [a, b] = pair();', 0],
])('the lint rule on declaring %s', async (code, count) => {
  const [{ messages }] = await new ESLint().lintText(code, { filePath: 'src/store/x.ts' });
  expect(messages.filter(({ ruleId }) => ruleId === 'no-restricted-syntax')).toHaveLength(count);
});
