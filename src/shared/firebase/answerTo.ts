import {withTimeout} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {SECOND} from '@domain/time';
import {Unreachable} from '../actions/failure';
import {connection, isOnline} from '../connectivity/connectivity';
import {isDenied} from './streams';

const LATE = 3 * SECOND;
const LOST = 20 * SECOND;

/** Makes a Firestore request fail as `call` does. Left alone, it would wait for ever. */
export async function answerTo<Answer>(
  request: () => Promise<Answer>,
  extraTime = 0,
): Promise<Answer> {
  if (!isOnline()) {
    throw new Unreachable();
  }
  const late = setTimeout(connection.check, LATE);
  try {
    return await withTimeout(request, LOST + extraTime);
  } catch (error) {
    if (isDenied(error)) {
      throw new Refusal('forbidden', 'Your account isn’t allowed to do that.');
    }
    // Writes have a stream of their own, which can die while probes get through.
    if (isOnline()) {
      connection.reconnect();
    }
    throw new Unreachable(error);
  } finally {
    clearTimeout(late);
  }
}
