import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { SECOND } from '../../domain/time';
import { refusal } from '../support/people';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const MB = 1024 * 1024;
const REGISTER = 'Consumer No,Name\n0100231,Sana Awan\n';

/** A connection that has sent this much. */
async function sendRaw(url, text) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  let heard = '';
  socket.on('data', (chunk) => (heard += chunk)).on('error', (error) => (heard += error.code));
  const closed = new Promise((resolve) => socket.on('close', () => resolve(heard)));
  await once(socket, 'connect');
  socket.write(text);
  return { socket, closed, heard: () => heard };
}

const headOf = (path, { token }, length, more = '') =>
  `POST ${path} HTTP/1.1\r\nHost: tanker\r\nAuthorization: Bearer ${token}\r\n` +
  `Content-Type: application/json\r\nContent-Length: ${length}\r\n${more}\r\n`;

/** A service whose two places are taken by uploads that have sent no byte of their files. */
async function withPlacesTaken() {
  const world = await startWorld();
  const admin = await world.admin();
  // An empty file is 422 where a place is free, and 429 where none is.
  const probe = async () => (await admin.post('/register/import', '')).status;
  const held = [];
  for (const path of ['/register/import', '/zones/import']) {
    const upload = await sendRaw(world.url, headOf(path, admin, REGISTER.length, 'Expect: 100-continue\r\n'));
    await expect.poll(upload.heard).toContain('100 Continue');
    held.push(upload);
  }
  // Sessions are read in order, so by now both have passed the check of theirs.
  await admin.get('/me');
  return { ...world, admin, held, probe };
}

test('a third upload of any kind is refused before it is read, while other calls go on', async () => {
  const { admin, url, trip, nobody } = await withPlacesTaken();
  for (const path of ['/register/import', '/fleet/import?hydrantId=nipa', '/zones/import']) {
    const unsent = await sendRaw(url, headOf(path, admin, MB));
    await expect.poll(unsent.heard).toMatch(/^HTTP\/1.1 429[^]*retry-after: 10[^]*"rate_limited"/);
    expect(await admin.post(path, Buffer.alloc(20 * MB))).toMatchObject(refusal(429, 'rate_limited'));
  }
  expect((await nobody.post('/register/import', REGISTER)).status).toBe(401);
  expect((await trip('accepted')).request.status).toBe('accepted');
});

test('a sender who asked for the connection to close can send it all, and then read the refusal', async () => {
  const { admin, url } = await withPlacesTaken();
  const { socket, closed } = await sendRaw(url, headOf('/register/import', admin, 20 * MB, 'Connection: close\r\n'));
  expect(await new Promise((sent) => socket.write(Buffer.alloc(20 * MB), sent))).toBeFalsy();
  expect(await closed).toMatch(/^HTTP\/1.1 429[^]*}$/);
});

test('an upload frees its place when it is broken off, done or refused', async () => {
  const { admin, held, probe } = await withPlacesTaken();
  expect(await probe()).toBe(429);
  held[1].socket.destroy();
  await expect.poll(probe).toBe(422);
  expect((await admin.post('/register/import', Buffer.alloc(20 * MB + 1))).status).toBe(413);
  expect((await admin.post('/zones/import', '{')).status).toBe(422);
  expect((await admin.post('/register/import', REGISTER)).body.added).toBe(1);
  expect(await probe()).toBe(422);
});

test('an upload whose sender has gone keeps its place until its work is done', async () => {
  const { ctx, held, probe } = await withPlacesTaken();
  const { transact } = ctx;
  let resume;
  ctx.transact = async (work) => {
    ctx.transact = transact;
    await new Promise((resolve) => (resume = resolve));
    return transact(work);
  };
  held[0].socket.write(REGISTER);
  await expect.poll(() => resume).toBeDefined();
  held[0].socket.end();
  await held[0].closed;
  expect(await probe()).toBe(429);
  resume();
  await expect.poll(probe).toBe(422);
});

// Node's own defaults would take 60 s or more.
test('a call that never arrives whole is ended', { timeout: 58 * SECOND }, async () => {
  const { admin, url, held, probe } = await withPlacesTaken();
  const others = [await sendRaw(url, 'GET /health HT'), await sendRaw(url, `${headOf('/quotes', admin, 100)}{`)];
  for (const { closed } of [...held, ...others]) expect(await closed).toContain('HTTP/1.1 408');
  await expect.poll(probe).toBe(422);
});

test('SIGTERM ends the process, though clients stay with half a call sent', async () => {
  const site = await startSite();
  const [{ url, stop }, admin] = [site.servers[0], await site.admin()];
  for (const half of ['', 'GET /health HT', `${headOf('/register/import', admin, 100)}Consumer`])
    await sendRaw(url, half);
  await admin.get('/me');
  expect(await stop('SIGTERM')).toBe(0);
});
