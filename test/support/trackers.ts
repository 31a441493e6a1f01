import { pins } from './city';

/** A degree of latitude, on a sphere of 6,371 km. */
const METRES_A_DEGREE = 111_195;

/** This far due north of the usual resident's pin. */
export const north = (metres) => ({ lat: pins.east.lat + metres / METRES_A_DEGREE, lng: pins.east.lng });

/** Traccar Client on the phone of this tanker's driver. A fix is taken now unless it says when. */
export async function phoneOf(world, desk, tanker = desk.crew.tanker) {
  const { phoneSecret: secret } = await desk.ok('POST', `/fleet/tankers/${tanker.id}/phone-secret`);
  function report({ lat, lng }, { at = world.ctx.now(), ...more } = {}) {
    const query = new URLSearchParams({ id: secret, lat, lon: lng, timestamp: Math.floor(at / 1000), ...more });
    return world.nobody.ok('POST', `/positions?${query}`);
  }
  return { secret, report };
}
