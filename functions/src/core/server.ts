import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {CallableName, Input, Reply} from '@domain/contract/callables';
import type {Instant} from '@domain/time';
import type {Vendors} from '../vendors';

/** Everything outside the code that the server depends on. */
export interface Server extends Vendors {
  db: Firestore;
  auth: Auth;
  clock: () => Instant;
  /** Keys the hashes of sign-in codes, numbers and addresses. */
  secret: () => string;
}

export interface Caller {
  /** Empty only in a callable that needs no sign-in. */
  uid: string;
  address: string;
}

export type Handler<Name extends CallableName> = (
  server: Server,
  caller: Caller,
  input: Input<Name>,
) => Promise<Reply<Name>>;
