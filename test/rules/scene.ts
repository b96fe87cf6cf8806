import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {mapValues} from 'es-toolkit';
import {setLogLevel} from 'firebase/firestore';
import {TIMES} from '@domain/limits';
import {toStored} from '@domain/records/stored';
import {gatherCast} from '../support/cast';
import {createWorld} from '../support/world';

/** The cast, each with a phone's connection to the database. */
export async function openScene() {
  setLogLevel('silent');
  const world = createWorld();
  const rules = readFileSync(
    process.env.RULES_FILE ?? 'firestore.rules',
    'utf8',
  );
  const environment = await initializeTestEnvironment({
    projectId: world.projectId,
    firestore: {rules},
  });
  const cast = await gatherCast(world);
  return {
    ...cast,
    world,
    phones: {
      ...mapValues(cast.people, ({uid}) =>
        environment.authenticatedContext(uid).firestore(),
      ),
      'signed out': environment.unauthenticatedContext().firestore(),
    },

    /** A document's fields, as a phone would send them. */
    async fieldsOf(path: string) {
      const {id, ...fields} = await world.read(path);
      return toStored(fields);
    },

    /** The path and fields of a good ping for the trip under way. The rules go by the real clock. */
    ping(more = {}) {
      const {rider, driver} = cast.people;
      const ping = {
        orderId: cast.orderId,
        customerId: rider.uid,
        providerId: driver.uid,
        lat: 12.9,
        lng: 77.6,
        heading: 90,
        at: Date.now(),
        ...more,
      };
      return [
        `locationPings/${ping.orderId}_${ping.at}`,
        toStored({purgeAt: ping.at + TIMES.keepPings, ...ping}),
      ];
    },

    close: () => Promise.all([environment.cleanup(), world.close()]),
  };
}

export const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
