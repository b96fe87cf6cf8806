import {round} from 'es-toolkit';
import type {Reply} from '@domain/contract/callables';
import {routeBetween} from '@domain/fares/route';
import {VEHICLE_CLASSES} from '@domain/providers/vehicle';
import {member} from '../accounts/member';
import {atomically} from '../core/atomically';
import {keepPace} from '../core/pace';
import type {Handler} from '../core/server';
import {ratesInForce} from '../pricing/rates';
import {nearestProvider} from './nearestProvider';

const STEP_MINUTES = 5;

/**
 * The question is moved to a grid of about a kilometre and the answer rounded
 * up to five minutes, so that asking from many spots can't locate a driver.
 */
export const findNearby: Handler<'findNearby'> = async (
  server,
  {uid},
  {lat, lng},
) => {
  const spot = {lat: round(lat, 2), lng: round(lng, 2)};
  const [rates] = await atomically(server, work =>
    Promise.all([
      ratesInForce(work),
      keepPace(work, 'nearby', uid),
      member(work, uid),
    ]),
  );
  const waits = VEHICLE_CLASSES.map(async pool => {
    const nearest = await nearestProvider(server, pool, spot, [uid]);
    const minutes =
      nearest && routeBetween(rates, 'town', nearest.found, spot).minutes;
    return [pool, minutes && Math.ceil(minutes / STEP_MINUTES) * STEP_MINUTES];
  });
  return Object.fromEntries(await Promise.all(waits)) as Reply<'findNearby'>;
};
