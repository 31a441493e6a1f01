import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildDir } from '../paths';
import type { Settings } from '../settings';

/** The tile server's origin as a CSP source. Leaflet's `{s}` stands for any subdomain. */
function tileSources({ TILE_URL }: Settings): string[] {
  const origin = TILE_URL && /^https?:\/\/[^/?#]+/.exec(TILE_URL)?.[0];
  return origin ? [origin.replace(/[^/.]*\{s\}[^.]*/, '*')] : [];
}

/** Serves the browser build under /app/. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', ...tileSources(settings)],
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

  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params }, reply) => {
    // A path with no extension is a screen. The files in assets/ have their content's hash in their names.
    const file = /^(assets\/)?[\w-][\w.-]*\.\w+$/.test(params['*']) ? params['*'] : 'index.html';
    const isHashed = file.startsWith('assets/');
    return reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache').sendFile(file);
  });
}
