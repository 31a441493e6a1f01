import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildDir } from '../paths';

/** Serves the browser build under /app/. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Any host, since browsers keep this header with the cached page and TILE_URL can change under it.
        imgSrc: ['*', 'data:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers ask for a Referer; the origin is enough.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, { root: webBuildDir, serve: false, preCompressed: true, cacheControl: false });

  const hidden = { config: { access: 'public' as const }, schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params }, reply) => {
    // A path with no extension is a screen. The files in assets/ have their content's hash in their names.
    const file = /^(assets\/)?[\w-][\w.-]*\.\w+$/.test(params['*']) ? params['*'] : 'index.html';
    const isHashed = file.startsWith('assets/');
    return reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache').sendFile(file);
  });
}
