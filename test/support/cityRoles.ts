// What the roles with no hydrant, and keys, may call. Each succeeds on its routes, and gets 403 on any other.
import { routeTable } from './routeTable';

const routes = Object.keys(routeTable);
const open = routes.filter((route) => routeTable[route][0].every((status) => status < 400));

/** These are about a mobile's session, which a key does not have. */
const ofSession = ['POST /auth/sign-out', 'GET /me/settings', 'PATCH /me/settings', 'POST /device-tokens'];

const agentKey = [
  ...open,
  'GET /me',
  'GET /changes',
  'GET /geo/search',
  'POST /consumers',
  'GET /consumers',
  'GET /consumers/:id',
  'POST /consumers/:id/link',
  'POST /consumers/:id/language',
  'GET /addresses',
  'POST /addresses',
  'PATCH /addresses/:id',
  'DELETE /addresses/:id',
  'GET /tariffs',
  'GET /days',
  'POST /quotes',
  'POST /requests',
  'POST /waitlist',
  'DELETE /waitlist/:id',
  'GET /requests/:id',
  'GET /requests/:id/days',
  'GET /requests/:id/position',
  ...['cancel', 'confirm', 'dispute', 'postpone', 'correct', 'resend'].map((action) => `POST /requests/:id/${action}`),
  'POST /complaints',
  'GET /complaints/:id',
  'POST /complaints/:id/replies',
  'POST /complaints/:id/reopen',
];

const auditorKey = [...open, ...routes.filter((route) => route.startsWith('GET') && !ofSession.includes(route))];

export const cityRoles = {
  agent: { routes: [...agentKey, ...ofSession], signIn: (world) => world.member('agent') },
  auditor: { routes: [...auditorKey, ...ofSession], signIn: (world) => world.member('auditor') },
  agentKey: { routes: agentKey, signIn: (world) => world.key('agent') },
  auditorKey: { routes: auditorKey, signIn: (world) => world.key('auditor') },
  trackerKey: { routes: [...open, 'POST /positions'], signIn: (world) => world.key('tracker') },
};
