import {randomUUID} from 'node:crypto';
import type {Role} from '@domain/accounts/user';
import type {CallableName, Input, Reply} from '@domain/contract/callables';
import type {PhotoPurpose} from '@domain/photo';
import {profileId, type ProviderKind} from '@domain/providers/provider';
import type {Vehicle} from '@domain/providers/vehicle';
import type {Instant} from '@domain/time';
import {answer} from '../../functions/src/answer';
import {TRIGGERS} from '../../functions/src/triggers';
import {decide} from '../desk/operator';
import {localServer} from '../functions/localServer';
import {toDataUrl} from './pictures/jpeg';
import {idCard} from './pictures/things';
import {signIn} from './signIn';

/** Calls the server. Fields that have a default may be left out. */
export type Call = <Name extends CallableName>(
  name: Name,
  input?: Partial<Input<Name>>,
) => Promise<Reply<Name>>;

export interface Identity {
  name: string;
  phone: string;
  role: Role;
  vehicle?: Vehicle;
}

/** Someone with no screen, whose calls run the server's code in this process. */
export interface Person extends Identity {
  uid: string;
  call: Call;
  /** The same person, for whose calls the server's clock shows another time. */
  at(instant: Instant): Person;
}

function personOf(known: Identity & {uid: string}, clock = Date.now): Person {
  const caller = {uid: known.uid, address: known.phone};
  return {
    ...known,
    call: async (name, input) =>
      (await answer({...localServer, clock}, name, caller, input)).reply,
    at: instant => personOf(known, () => instant),
  };
}

async function signUp(identity: Identity, at = Date.now()): Promise<Person> {
  const {name, phone, role} = identity;
  const uid = await signIn({...localServer, clock: () => at}, phone);
  const person = personOf({...identity, uid});
  await person.call('setUpProfile', {name, roles: [role]});
  return person;
}

export async function upload(
  {call}: {call: Call},
  purpose: PhotoPurpose,
  drawing: string,
  orderId: string | null = null,
): Promise<string> {
  const photoKey = randomUUID();
  const dataUrl = await toDataUrl(drawing);
  await call('uploadPhoto', {photoKey, purpose, orderId, dataUrl});
  return photoKey;
}

/** Adds the role and applies for it. A delivery person with no vehicle cycles. */
async function apply(
  person: Person,
  kind: ProviderKind,
  vehicle = person.vehicle,
): Promise<void> {
  await person.call('setUpProfile', {name: person.name, roles: [kind]});
  await person.call('applyAsProvider', {
    kind,
    mode: vehicle ? 'vehicle' : 'bicycle',
    idPhotoKey: await upload(person, 'id', idCard),
    licenceNo: `KA01202${person.phone.slice(-8)}`,
    vehicle,
  });
}

/** Runs the trigger too, rather than wait for the emulator to get round to it. */
async function approve({uid}: Person, kind: ProviderKind): Promise<void> {
  await decide(profileId(uid, kind), {status: 'approved', reason: ''});
  await TRIGGERS.providerProfiles(localServer, profileId(uid, kind));
}

/** Takes someone from a new number to being ready for their role. */
export async function enrol(
  {pending, ...identity}: Identity & {pending?: boolean},
  at?: Instant,
): Promise<Person> {
  const person = await signUp(identity, at);
  if (person.role !== 'customer') {
    await apply(person, person.role);
    if (!pending) {
      await approve(person, person.role);
    }
  }
  return person;
}
