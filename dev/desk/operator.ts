import {keyBy} from 'es-toolkit';
import {standingOf, type Approval} from '@domain/providers/provider';
import {find, localServer} from '../functions/localServer';
import {writeDecision} from '../steps/joining';
import type {Applicant} from './types';

export const decide = (profileId: string, approval: Approval): Promise<void> =>
  writeDecision(localServer, profileId, approval);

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
