import {upperFirst} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {CALLABLES, REGION, type CallableName} from '@domain/contract/callables';
import {
  Refusal,
  REFUSAL_CODES,
  type RefusalDetails,
} from '@domain/contract/refusal';
import {SECOND, type Instant} from '@domain/time';
import {answer} from './answer';
import type {Caller, Server} from './core/server';
import {runDeadlineLoop} from './deadlines';
import {reviewRates} from './pricing/rates';
import {TRIGGERS, WATCHED_FIELDS, type Watched} from './triggers';
import type {Vendors} from './vendors';

const SIGN_IN_SECRET = defineSecret('SIGN_IN_SECRET');

/** A little over the schedule's minute, so that one run lasts until the next has started. */
const LOOP_LENGTH = 65 * SECOND;

/** Where every function runs, and the secrets that it may read. */
const placement = ({secrets = []}: Server, signsIn = false) => ({
  region: REGION,
  secrets: signsIn ? [SIGN_IN_SECRET, ...secrets] : secrets,
});

function callerOf({auth, rawRequest}: CallableRequest<unknown>): Caller {
  // Google's front end appends the true address; the caller may have made up any before it.
  const address =
    rawRequest.get('x-forwarded-for')?.split(',').at(-1) ?? rawRequest.ip ?? '';
  return {uid: auth?.uid ?? '', address: address.trim()};
}

function callable(server: Server, name: CallableName): unknown {
  const signsIn = name === 'requestCode' || name === 'verifyCode';
  return onCall<unknown>(
    {...placement(server, signsIn), timeoutSeconds: 30},
    async request => {
      try {
        return await answer(server, name, callerOf(request), request.data);
      } catch (error) {
        if (error instanceof Refusal) {
          const {reason, message, field} = error;
          throw new HttpsError(REFUSAL_CODES[reason], message, {
            reason,
            message,
            field,
          } satisfies RefusalDetails);
        }
        throw error;
      }
    },
  );
}

function trigger(server: Server, name: Watched): unknown {
  const options = {
    ...placement(server),
    document: `${name}/{id}`,
    retry: true,
  } as const;
  const fields = WATCHED_FIELDS[name];
  if (!fields) {
    return onDocumentWritten(options, ({params}) =>
      TRIGGERS[name](server, params.id),
    );
  }
  return onDocumentUpdated(options, async ({params, data}) => {
    if (
      fields.some(field => data?.before.get(field) !== data?.after.get(field))
    ) {
      await TRIGGERS[name](server, params.id);
    }
  });
}

/** Every Cloud Function, by the name that it is deployed under. */
export function createFunctions(
  given: Vendors & {clock: () => Instant},
): Record<string, unknown> {
  const app = initializeApp();
  const server: Server = {
    ...given,
    db: getFirestore(app),
    auth: getAuth(app),
    secret: () => SIGN_IN_SECRET.value(),
  };
  const callables = (Object.keys(CALLABLES) as CallableName[]).map(name => [
    name,
    callable(server, name),
  ]);
  const triggers = (Object.keys(TRIGGERS) as Watched[]).map(name => [
    `watch${upperFirst(name)}`,
    trigger(server, name),
  ]);
  return {
    ...Object.fromEntries([...callables, ...triggers]),
    deadlines: onSchedule(
      {...placement(server), schedule: '* * * * *', timeoutSeconds: 120},
      async () => {
        await Promise.all([
          // Gives a new project its rates record.
          reviewRates(server, 'rates'),
          runDeadlineLoop(server, AbortSignal.timeout(LOOP_LENGTH)),
        ]);
      },
    ),
  };
}
