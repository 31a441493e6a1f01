import { startPostgres } from './postgres';

export default async function setup(project) {
  const cluster = await startPostgres('-c max_connections=300');
  project.provide('postgresUrl', cluster.url);
  return cluster.stop;
}
