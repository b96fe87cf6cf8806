import {httpsCallable, type FunctionsError} from 'firebase/functions';
import type {
  CallableName,
  Envelope,
  Input,
  Reply,
} from '@domain/contract/callables';
import {Refusal, type RefusalDetails} from '@domain/contract/refusal';
import {MINUTE, SECOND} from '@domain/time';
import {Unreachable} from '../actions/failure';
import {setClock} from '../clock/serverClock';
import {connection} from '../connectivity/connectivity';
import {firebase} from './client';
import {postWithProgress} from './postWithProgress';

const timeoutOf = (name: CallableName): number =>
  name === 'uploadPhoto' ? 5 * MINUTE : 25 * SECOND;

/** Asks the server. It throws a `Refusal`, or else `Unreachable`. */
export async function call<Name extends CallableName>(
  name: Name,
  input: Input<Name>,
  onProgress?: (share: number) => void,
): Promise<Reply<Name>> {
  const {auth, functions} = firebase();
  const timeout = timeoutOf(name);
  try {
    // When a token can't be renewed the SDK calls without one, which would turn
    // a weak network into a refusal.
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdToken();
    const askedAt = Date.now();
    const {data} = onProgress
      ? await postWithProgress<Envelope<Name>>({
          name,
          data: input,
          token,
          timeout,
          onProgress,
        })
      : await httpsCallable<Input<Name>, Envelope<Name>>(functions, name, {
          timeout,
        })(input);
    setClock(data.now, askedAt, Date.now());
    return data.reply;
  } catch (error) {
    const details = (error as FunctionsError).details as
      RefusalDetails | undefined;
    if (details?.reason) {
      throw new Refusal(details.reason, details.message, details.field);
    }
    connection.check();
    throw new Unreachable(error);
  }
}
