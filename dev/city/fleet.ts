import {LIMITS} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import {metresBetween, type Point} from '@domain/places/geo';
import {positionOf} from '@domain/providers/provider';
import {fromStored} from '@domain/records/stored';
import {askDesk} from '../desk/client';
import type {Stop} from '../emulators/startEmulators';
import {find, localServer} from '../functions/localServer';
import {BENGALURU} from './bengaluru';
import {SIMULATED} from './cast';
import {offset} from './driving';
import {headlessPhone} from './headlessPhone';
import {SimulatedProvider} from './simulatedProvider';

const WAITING_METRES = 1200;
const COURTESY_METRES = 100;

const around = (centre: Point, metres: number, turn: number): Point =>
  offset(centre, metres * Math.cos(turn), metres * Math.sin(turn));

/**
 * Brings idle providers near a new order, wherever it is. They keep further off
 * than anyone who is online on a phone, so that person is asked first.
 */
async function gather(fleet: SimulatedProvider[], order: Order): Promise<void> {
  const online = await find('providerProfiles', {
    online: true,
    kind: order.kind,
  });
  const behindPeople = online
    .filter(({userId}) => !fleet.some(({phone}) => phone.uid === userId))
    .map(
      profile =>
        metresBetween(positionOf(profile), order.pickup) + COURTESY_METRES,
    )
    .filter(metres => metres < LIMITS.searchMetres);
  const metres = Math.max(WAITING_METRES, ...behindPeople);
  fleet.forEach((provider, index) => {
    if (provider.couldTake(order)) {
      provider.waitAt(around(order.pickup, metres, index));
    }
  });
}

async function startFleet(): Promise<Stop> {
  const fleet: SimulatedProvider[] = [];
  // One at a time, as calls at the same moment would each start a worker.
  for (const [index, identity] of SIMULATED.entries()) {
    const provider = new SimulatedProvider(
      identity,
      await headlessPhone(await askDesk('signInToken', identity.phone)),
      around(BENGALURU.Ulsoor, WAITING_METRES, index),
    );
    await provider.startShift();
    fleet.push(provider);
  }
  const stopWatching = localServer.db
    .collection('orders')
    .where('status', 'in', ['awaiting_payment', 'searching'])
    .where('offer', '==', null)
    .onSnapshot(orders =>
      orders
        .docChanges()
        .filter(({type}) => type !== 'removed')
        .forEach(({doc}) => gather(fleet, fromStored(doc) as Order)),
    );
  return async () => {
    stopWatching();
    for (const provider of fleet) {
      await provider.endShift();
    }
  };
}

let running: Promise<Stop> | null = null;

export const isSimulating = (): boolean => running !== null;

export async function simulate(on: boolean): Promise<void> {
  if (on) {
    running ??= startFleet().catch(error => {
      running = null;
      throw error;
    });
    await running;
  } else {
    const stopping = running;
    running = null;
    await stopping?.then(stop => stop());
  }
}
