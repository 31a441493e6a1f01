import { encode } from 'uqr';
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { ADMIN, NIPA_DESK } from '../support/city';
import { tanker } from '../support/command';
import { startSite } from '../support/site';

const addressIn = ({ stdout }) => /^otpauth:\S+/m.exec(stdout)[0];

test('tanker admin add makes an admin, and run again replaces their second factor and signs them out', async () => {
  const site = await startSite();
  const first = addressIn(await site.run('admin', 'add', '0300 1110009', '--name', ' Head  office '));
  const admin = await site.signIn(ADMIN, first);
  expect(await admin.get('/me')).toMatchObject({ role: 'admin' });

  const second = addressIn(await site.run('admin', 'add', ADMIN));
  expect((await admin.call('GET', '/me')).status).toBe(401);
  site.skip(2 * MINUTE);
  await expect(site.signIn(ADMIN, first)).rejects.toThrow('wrong_code');
  site.skip(2 * MINUTE);
  const { items } = await (await site.signIn(ADMIN, second)).get('/staff');
  expect(items.filter(({ role }) => role === 'admin')).toMatchObject([{ name: 'Head office', mobile: ADMIN }]);
});

test("tanker admin add promotes a clerk, and ends the clerk's session", async () => {
  const site = await startSite();
  const desk = await site.clerk();
  const { id } = (await desk.get('/me')).staff;
  await site.run('admin', 'add', NIPA_DESK);
  expect((await desk.call('GET', '/me')).status).toBe(401);
  expect(await site.rows('staff')).toContainEqual(
    expect.objectContaining({ id, name: 'NIPA desk', role: 'admin', hydrantId: null }),
  );
});

test('tanker admin add says what is wrong, and adds nobody', async () => {
  const { cwd, env, rows } = await startSite({ processes: 0 });
  for (const [args, more, words] of [
    [['021 34567890', '--name', 'A'], {}, 'not a mobile number'],
    [[ADMIN], {}, 'add --name NAME'],
    [[ADMIN, '--name', ' '], {}, 'add --name NAME'],
    [[ADMIN, '--name', 'A'.repeat(81)], {}, '80'],
    [[ADMIN, '--name', 'A'], { TANKER_SECRET: '' }, 'TANKER_SECRET is not set'],
  ]) {
    const result = await tanker(['admin', 'add', ...args], { cwd, env: { ...env, ...more } });
    expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(words) });
  }
  expect(await rows('staff')).toHaveLength(2);
});

test("the QR code holds the address, dark on light, whatever the terminal's colours", async () => {
  const site = await startSite({ processes: 0 });
  const printed = await site.run('admin', 'add', ADMIN, '--name', 'A');
  const whiteOnBlack = '\x1b[38;5;231;48;5;16m';
  const lines = printed.stdout.split('\n').filter((line) => line.startsWith(whiteOnBlack));
  const isDark = lines.flatMap((line) => {
    const cells = [...line.slice(whiteOnBlack.length, line.lastIndexOf('\x1b'))];
    return ['█▀', '█▄'].map((light) => cells.map((cell) => !light.includes(cell)));
  });
  const { data, size } = encode(addressIn(printed), { border: 4 });
  expect(isDark.slice(0, size)).toEqual(data);
  expect(size).toBeLessThanOrEqual(80);
});
