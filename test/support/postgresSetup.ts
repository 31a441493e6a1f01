import { startPostgres } from './postgres';

/** Each worker has a cluster of its own, since a transaction in any database of one holds back every change log in it. */
export default async function setup(project) {
  const clusters = [];
  while (clusters.length < project.vitest.config.maxWorkers)
    clusters.push(await startPostgres('-c max_connections=150 -c fsync=off', project.config.env.TMPDIR));
  project.provide(
    'postgresUrls',
    clusters.map(({ url }) => url),
  );
  return () => clusters.forEach((cluster) => cluster.stop());
}
