// Ways to read a report's screen and its file.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect } from 'vitest';

/** A row's figures by their headings, as a screen reader hears them. */
export async function figuresOf(app, row) {
  const labels = await app.role('button', /: /).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel ?? ''));
  const own = labels.filter((label) => label.startsWith(`${row}, `));
  return Object.fromEntries(own.map((label) => label.slice(row.length + 2).split(': ')));
}

export const shows = (app, row, figures) =>
  expect.poll(() => figuresOf(app, row), { message: row }).toMatchObject(figures);

export async function download(app, button) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  const text = readFileSync(await file.path(), 'utf8');
  expect(text).toMatch(/^\ufeff[^\ufeff]/);
  return { name: file.suggestedFilename(), rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

/** Each figure on screen is in the file, under the same heading. */
export async function agreesWithFile(app, row, fileRow) {
  const figures = Object.entries(await figuresOf(app, row));
  expect(figures.length, row).toBeGreaterThan(3);
  for (const [heading, shown] of figures) {
    const number = shown === '–' ? '' : String(Number(shown.replaceAll(',', '')));
    expect(fileRow[heading], `${row}, ${heading}`).toBe(number);
  }
}

export const addsUpTo = (app, sum) =>
  expect.poll(() => app.page.getByTestId('sum').filter({ visible: true }).last().textContent()).toBe(sum);
