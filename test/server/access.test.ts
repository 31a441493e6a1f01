import { expect, test } from 'vitest';
import { HASSAN_DESK } from '../support/city';
import { cityRoles } from '../support/cityRoles';
import { caller } from '../support/people';
import { callers, prepare, routeTable } from '../support/routeTable';
import { startWorld } from '../support/world';

test('the table names every route, and so does /openapi.json', async () => {
  const world = await startWorld();
  const inTable = Object.keys(routeTable).sort();
  expect(world.routes.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(inTable);
  const published = Object.entries((await world.nobody.get('/openapi.json')).paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`),
  );
  expect([...published, 'GET /openapi.json'].sort()).toEqual(inTable);
});

test.each(Object.keys(routeTable))('%s answers each kind of caller as the table says', async (route) => {
  const world = await startWorld();
  const statuses = [];
  // Made first, since one route signs the admin out.
  const others = {};
  for (const [name, { signIn }] of Object.entries(cityRoles)) others[name] = await signIn(world);
  for (const caller of [...callers, ...Object.keys(cityRoles)]) {
    const { owner, staff, send } = await prepare(world, route);
    const who = {
      nobody: () => world.nobody,
      unregistered: () => world.signIn(),
      async choosing() {
        const mobile = world.newMobile();
        await world.addRows({ number: 'A1', mobile }, { number: 'A2', mobile });
        return world.signIn(mobile);
      },
      owner: () => owner,
      otherConsumer: () => world.resident(),
      staff: () => staff,
      otherStaff: () => world.clerk(HASSAN_DESK),
      admin: () => world.admin(),
    };
    statuses.push((await send(others[caller] ?? (await who[caller]()))).status);
  }
  const [listed] = routeTable[route];
  const ofCityRoles = Object.values(cityRoles).map(({ routes }) =>
    routes.includes(route) ? Math.min(...listed) : 403,
  );
  expect(statuses).toEqual([...listed, ...ofCityRoles]);
});

test("lists hold nothing of another consumer's or another hydrant's", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const complaint = (await owner.complain()).body;
  const secrets = new RegExp([request.id, complaint.id, owner.defaultAddressId, desk.crew.driver.id].join('|'));
  for (const [who, paths] of [
    [await world.resident(), ['/requests', '/complaints', '/addresses']],
    [await world.clerk(HASSAN_DESK), ['/requests', `/requests?q=${owner.consumerNo}`, '/complaints', '/fleet']],
  ]) {
    for (const path of paths) expect(JSON.stringify(await who.get(path))).not.toMatch(secrets);
  }
});

test('calls that arrive together are each answered as their own caller', async () => {
  const world = await startWorld();
  const residents = [await world.resident(), await world.resident(), await world.resident()];
  const everyone = Array(10)
    .fill([...residents, caller(world.url, 'forged')])
    .flat();
  const answers = await Promise.all(everyone.map((who) => who.call('GET', '/me')));
  expect(answers.map(({ status, body }) => body.consumer?.id ?? status)).toEqual(everyone.map(({ id }) => id ?? 401));
});

test('an agent lists one caller at a time, and is told no id of anyone else', async () => {
  const world = await startWorld();
  const agent = await world.member('agent');
  const { cursor } = await agent.get('/changes');
  const { owner, request } = await world.trip();
  const complaint = (await owner.complain()).body;

  for (const path of ['/requests', `/requests?q=${request.requestNo}`, '/complaints', '/consumers?link=claimed'])
    expect((await agent.call('GET', path)).status, path).toBe(403);
  expect((await agent.get(`/requests?consumerId=${owner.id}`)).items).toMatchObject([{ id: request.id, ahead: 0 }]);
  expect((await agent.get(`/complaints?consumerId=${owner.id}`)).items).toMatchObject([{ id: complaint.id }]);
  const { changed } = await agent.get(`/changes?cursor=${cursor}`);
  expect(changed).toContainEqual({ kind: 'requests' });
  expect(changed.filter(({ ids }) => ids)).toEqual([]);
});

test('nobody but the consumer is shown a delivery code', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('dispatched');
  expect((await owner.read(request)).deliveryCode).toMatch(/^\d{4}$/);
  const others = [desk, await world.admin()];
  for (const role of ['agent', 'auditor', 'agentKey', 'auditorKey']) others.push(await cityRoles[role].signIn(world));
  for (const who of others) {
    const answers = [await who.read(request), await who.get(`/requests?consumerId=${owner.id}`)];
    expect(JSON.stringify(answers)).not.toMatch(/deliveryCode|Give code/);
  }
});
