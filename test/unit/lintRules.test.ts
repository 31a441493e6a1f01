import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

async function refusals(filePath, source) {
  const [{ messages, fatalErrorCount }] = await new ESLint().lintText(source, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.filter(({ ruleId }) => ruleId === 'no-restricted-syntax').length;
}

test.each([
  ["<View>{' '}<Icon /></View>", 1],
  ['<View><Icon /> <Icon /></View>', 1],
  ['<View>Hello</View>', 1],
  ['<>{`${count} left`}</>', 1],
  ["<View>{isLate && 'Late'}</View>", 1],
  ["<View>{isLate ? 'Late' : null}</View>", 1],
  ['<View>\n  <Icon />\n</View>', 0],
  ["<View label={'Late'}>{kind === 'late' && <Icon />}</View>", 0],
  ["<Text>Hello{' '}{name}</Text>", 0],
])('the lint rule on text outside a Text: %s', async (element, count) => {
  expect(await refusals('src/views/x.tsx', `export const x = ${element};`)).toBe(count);
});

test.each([
  ['src/views/x.ts', 1],
  ['server/core/x.ts', 1],
  ['domain/x.ts', 1],
  ['server/db/migrations/008-x.ts', 1],
  ['server/db/migrations/007-x.ts', 0],
])('the lint rule on one declaration a line in %s', async (filePath, count) => {
  expect(await refusals(filePath, 'export const [a, b] = [1, 2];')).toBe(count);
});
