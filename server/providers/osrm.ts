import * as z from 'zod';
import type { Point } from '../../domain/schemas/common';
import { callProvider } from './call';

const MOST_SNAP_METRES = 1000;

const Route = z.object({ distance: z.number().min(0) });
const Answer = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([Route], Route),
  waypoints: z.array(z.object({ distance: z.number().optional() })).default([]),
});

const position = ({ lat, lng }: Point): string => `${Number(lng.toFixed(6))},${Number(lat.toFixed(6))}`;

export async function routeMetres(osrmUrl: string, from: Point, to: Point): Promise<number> {
  const options = `overview=false&radiuses=${MOST_SNAP_METRES};${MOST_SNAP_METRES}`;
  const url = `${osrmUrl}/route/v1/driving/${position(from)};${position(to)}?${options}`;
  const { routes, waypoints } = await callProvider(url, Answer);
  // OSRM moves each end to the nearest road however far that is, and still says Ok.
  if (waypoints.some(({ distance = 0 }) => distance > MOST_SNAP_METRES)) throw new Error('An end is far from any road');
  return routes[0].distance;
}
