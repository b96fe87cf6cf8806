import type {PhotoPurpose} from '@domain/photo';
import type {Vehicle} from '@domain/providers/vehicle';
import type {Instant} from '@domain/time';
import {localServer} from '../functions/localServer';
import {callAs, type Call} from '../steps/call';
import {applicationOf, approve, signUp, type Newcomer} from '../steps/joining';
import {uploadJpeg} from '../steps/photos';
import {toJpeg} from './pictures/jpeg';
import {idCard} from './pictures/things';

export interface Identity extends Newcomer {
  vehicle?: Vehicle;
}

/** Someone with no screen, whose calls run the server's code in this process. */
export interface Person extends Identity {
  uid: string;
  call: Call;
  /** The same person, for whose calls the server's clock shows another time. */
  at(instant: Instant): Person;
}

const personOf = (
  known: Identity & {uid: string},
  clock = Date.now,
): Person => ({
  ...known,
  call: callAs({...localServer, clock}, known.uid),
  at: instant => personOf(known, () => instant),
});

export const upload = async (
  {call}: {call: Call},
  purpose: PhotoPurpose,
  drawing: string,
  orderId?: string,
): Promise<string> => uploadJpeg(call, purpose, await toJpeg(drawing), orderId);

/** Takes someone from a new number to being ready for their role. */
export async function enrol(
  {pending, ...identity}: Identity & {pending?: boolean},
  at = Date.now(),
): Promise<Person> {
  const {role, vehicle} = identity;
  const uid = await signUp({...localServer, clock: () => at}, identity);
  const person = personOf({...identity, uid});
  if (role !== 'customer') {
    const idPhotoKey = await upload(person, 'id', idCard);
    await person.call(
      'applyAsProvider',
      applicationOf(role, idPhotoKey, vehicle),
    );
    if (!pending) {
      await approve(localServer, uid, role);
    }
  }
  return person;
}
