import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {fromStored, toStored} from '@domain/records/stored';
import {instantOf} from '@domain/time';
import {callAs} from '../../dev/steps/call';
import {codeIn} from '../../dev/steps/joining';
import {drainDeadlines} from '../../functions/src/deadlines';
import {TRIGGERS} from '../../functions/src/triggers';
import {createGateway} from './gateway';
import {needingIndexes} from './indexes';

/** The real server on an empty project of the emulators, with a clock that stands still until told. */
export function createWorld(now = instantOf('2027-05-20', '10:00')) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({projectId}, projectId);
  const db = getFirestore(app);
  const gateway = createGateway();
  const texts = new Map<string, string>();

  const world = {
    now,
    projectId,
    db,
    gateway,
    server: {
      db: needingIndexes(db),
      auth: getAuth(app),
      payments: gateway,
      sms: {send: async (phone, text) => void texts.set(phone, text)},
      clock: () => world.now,
      secret: () => 'a secret for tests',
    },

    codeSentTo: phone => codeIn(texts.get(phone)!),

    call: (uid, name, input = {}, address = '203.0.113.1') =>
      callAs(world.server, uid, address)(name, input),

    /** Moves the clock on, and does what has fallen due. */
    async pass(ms: number) {
      world.now += ms;
      await drainDeadlines(world.server);
    },

    async read(path: string) {
      const snapshot = await db.doc(path).get();
      return snapshot.exists ? fromStored(snapshot) : null;
    },

    list: async (name: string) =>
      (await db.collection(name).get()).docs.map(fromStored),

    /** A plain write, as from the console or a phone, and the trigger that it sets off. */
    async write(path: string, fields: object) {
      await db.doc(path).set(toStored(fields), {merge: true});
      const [name, id] = path.split('/');
      await TRIGGERS[name]?.(world.server, id);
    },

    /** Adds an operator action, and gives it back with its outcome. */
    async operate(action: object) {
      const path = `operatorActions/${randomUUID()}`;
      await world.write(path, action);
      return world.read(path);
    },

    close: () => deleteApp(app),
  };
  return world;
}

export type World = ReturnType<typeof createWorld>;

/** Wraps a test, to give it a world of its own. */
export const inWorld =
  (test: (world: World) => Promise<unknown>) => async () => {
    const world = createWorld();
    try {
      await test(world);
    } finally {
      await world.close();
    }
  };
