import {useShallow} from 'zustand/react/shallow';
import type {Slot} from '@domain/providers/hours';
import {
  standingOf,
  WORKER_KINDS,
  type Approval,
  type ProviderKind,
  type ProviderProfile,
  type WorkerKind,
} from '@domain/providers/provider';
import {keptStore} from '@/shared/storage/keptStore';

interface Profiles {
  /** Null until the server first answers. */
  profiles: ProviderProfile[] | null;
}

export const useProfiles = keptStore<Profiles>(
  {name: 'profiles', version: 1},
  {profiles: null},
);

const profileIn = (
  {profiles}: Profiles,
  kind: ProviderKind,
): ProviderProfile | null | undefined =>
  profiles ? (profiles.find(each => each.kind === kind) ?? null) : undefined;

/** Null if the person has not applied, and undefined until that is known. */
export const useProfile = (
  kind: ProviderKind,
): ProviderProfile | null | undefined =>
  useProfiles(state => profileIn(state, kind));

/** Null if the person has not applied, and undefined until that is known. */
export const useStanding = (kind: ProviderKind): Approval | null | undefined =>
  useProfiles(
    useShallow(state => {
      const profile = profileIn(state, kind);
      return profile && standingOf(profile);
    }),
  );

/** The one kind of work for which the person is online, if any. */
export const onlineKind = (state = useProfiles.getState()): WorkerKind | null =>
  WORKER_KINDS.find(kind => profileIn(state, kind)?.online) ?? null;

export const useOnlineKind = (): WorkerKind | null => useProfiles(onlineKind);

const NO_HOURS: Slot[] = [];

/** The weekly hours as the server last copied them, so known with no network too. */
export const hoursOf = ({profiles}: Profiles): Slot[] =>
  profiles?.find(({kind}) => kind !== 'owner')?.hours ?? NO_HOURS;
