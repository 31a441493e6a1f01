// Only the server's own code is built into dist. Its libraries are installed beside it, where npm can audit and update them.
import { build } from 'esbuild';
import { dependencies } from './package.json';

const { metafile } = await build({
  entryPoints: { tanker: 'server/tanker.ts' },
  outdir: 'dist',
  platform: 'node',
  format: 'esm',
  bundle: true,
  splitting: true,
  packages: 'external',
  sourcemap: true,
  sourcesContent: false,
  metafile: true,
  logLevel: 'warning',
});

// A checkout has the devDependencies too, so such an import would pass every test here and fail on a server.
const packageOf = (path: string): string => path.split('/', path.startsWith('@') ? 2 : 1).join('/');
const missing = Object.values(metafile.outputs)
  .flatMap(({ imports }) => imports)
  .filter(({ path, external }) => external && !path.startsWith('node:'))
  .map(({ path }) => packageOf(path))
  .filter((name) => !Object.hasOwn(dependencies, name));
if (missing.length > 0)
  throw new Error(`The server imports ${[...new Set(missing)].join(', ')}, not among package.json's dependencies.`);
