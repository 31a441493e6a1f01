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
])('the lint rule on %s importing %s', async (filePath, source, count) => {
  const [{ messages }] = await new ESLint().lintText(`export { x } from '${source}';`, { filePath });
  expect(messages.filter(({ ruleId }) => ruleId?.endsWith('no-restricted-imports'))).toHaveLength(count);
});
