import type {Role} from '@domain/accounts/user';
import type {Input} from '@domain/contract/callables';
import {
  profileId,
  type Approval,
  type ProviderKind,
} from '@domain/providers/provider';
import type {Vehicle} from '@domain/providers/vehicle';
import type {Server} from '../../functions/src/core/server';
import {TRIGGERS} from '../../functions/src/triggers';
import {callAs} from './call';

export interface Newcomer {
  name: string;
  phone: string;
  role: Role;
}

export const codeIn = (sms: string): string => sms.match(/\d{6}/)?.[0] ?? '';

/** Asks for a code, gives it back and sets up the profile. Returns the new user's id. */
export async function signUp(
  server: Server,
  {name, phone, role}: Newcomer,
): Promise<string> {
  let code = '';
  const send = async (_to: string, text: string): Promise<void> => {
    code = codeIn(text);
  };
  const asStranger = callAs({...server, sms: {send}}, '', phone);
  await asStranger('requestCode', {phone});
  await asStranger('verifyCode', {phone, code});
  const {uid} = await server.auth.getUserByPhoneNumber(phone);
  await callAs(server, uid)('setUpProfile', {name, roles: [role]});
  return uid;
}

/** A delivery person with no vehicle cycles. */
export const applicationOf = (
  kind: ProviderKind,
  idPhotoKey: string,
  vehicle: Vehicle | null = null,
): Input<'applyAsProvider'> => ({
  kind,
  mode: vehicle ? 'vehicle' : 'bicycle',
  idPhotoKey,
  licenceNo: 'KA01 20190012345',
  vehicle,
});

/** Writes the fields that an operator edits in the console, and no others. */
export async function writeDecision(
  {db}: Server,
  id: string,
  {status, reason}: Approval,
): Promise<void> {
  const vehicle = await db.doc(`providerVehicles/${id}`).get();
  const batch = db.batch();
  batch.update(db.doc(`providerProfiles/${id}`), {status, reason});
  if (vehicle.exists) {
    batch.update(vehicle.ref, {status, reason});
  }
  await batch.commit();
}

/** Runs the trigger too, which an emulator would get round to late or never. */
export async function approve(
  server: Server,
  uid: string,
  kind: ProviderKind,
): Promise<void> {
  const id = profileId(uid, kind);
  await writeDecision(server, id, {status: 'approved', reason: ''});
  await TRIGGERS.providerProfiles(server, id);
}
