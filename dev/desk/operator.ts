import {keyBy} from 'es-toolkit';
import {standingOf, type Approval} from '@domain/providers/provider';
import {find, localServer, read} from '../functions/localServer';
import type {Applicant} from './types';

/** Writes the fields that an operator edits in the console, and no others. */
export async function decide(
  profileId: string,
  {status, reason}: Approval,
): Promise<void> {
  const {db} = localServer;
  const batch = db.batch();
  batch.update(db.doc(`providerProfiles/${profileId}`), {status, reason});
  if (await read('providerVehicles', profileId)) {
    batch.update(db.doc(`providerVehicles/${profileId}`), {status, reason});
  }
  await batch.commit();
}

export async function reply(reportId: string, text: string): Promise<void> {
  await localServer.db
    .collection('operatorActions')
    .add({action: 'reply', target: reportId, text});
}

export async function applicants(): Promise<Applicant[]> {
  const profiles = await find('providerProfiles');
  const users = keyBy(await find('users'), user => user.id);
  return profiles.map(profile => ({
    ...standingOf(profile),
    profileId: profile.id,
    name: users[profile.userId]?.name ?? '',
    phone: users[profile.userId]?.phone ?? '',
    kind: profile.kind,
    vehicle: profile.vehicle?.model ?? null,
  }));
}
