import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Order} from '@domain/orders/order';
import {isWithinHours, nextEdgeOfHours} from '@domain/providers/hours';
import {
  standingOf,
  type ProviderProfile,
  type WorkerKind,
} from '@domain/providers/provider';
import {SECOND, type Instant} from '@domain/time';
import {formatWhen} from '@domain/when';
import {useRole} from '@/entities/account/model/account';
import {useCurrentJob} from '@/entities/order/model/jobProgress';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {forgetPosition, readPosition} from '@/entities/provider/model/position';
import {useOnlineKind, useProfile} from '@/entities/provider/model/profiles';
import {STANDING_NAMES} from '@/entities/provider/model/standingWords';
import {useAction, type Action} from '@/shared/actions/useAction';
import {useNow} from '@/shared/clock/useNow';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';

interface Shift {
  kind: WorkerKind;
  profile: ProviderProfile | null | undefined;
  job: Order | null;
  /** Why the switch can't be used now. */
  obstacle: string | null;
  hint: string;
  /** When offers start again, while outside the weekly hours. */
  resumes: string | null;
  setOnline: Action<[online: boolean]>;
}

function obstacleOf(
  profile: Shift['profile'],
  connected: boolean,
): string | null {
  const status = profile && standingOf(profile).status;
  if (status && status !== 'approved') {
    return STANDING_NAMES[status];
  }
  if (!connected) {
    return 'Needs a connection';
  }
  return profile ? null : 'Loading…';
}

function hintOf(kind: WorkerKind, onlineAs: WorkerKind | null): string {
  if (onlineAs === null) {
    return 'Switch on to get jobs';
  }
  return onlineAs === kind
    ? 'Switch off for a break'
    : `You are online as a ${PROVIDER_NOUNS[onlineAs]}. Switch on to change over.`;
}

const resumesAt = ({hours}: ProviderProfile, now: Instant): string | null =>
  isWithinHours(hours, now)
    ? null
    : formatWhen(nextEdgeOfHours(hours, now), now);

export function useShift(): Shift {
  const kind = useRole() === 'delivery' ? 'delivery' : 'driver';
  const profile = useProfile(kind);
  const onlineAs = useOnlineKind();
  const job = useCurrentJob();
  const connected = useOnline();
  const now = useNow(20 * SECOND);

  const setOnline = useAction(async (online: boolean) => {
    if (!online) {
      return call('goOffline', {});
    }
    const fix = await readPosition();
    return (
      fix &&
      call('goOnline', {kind, lat: fix.lat, lng: fix.lng, mocked: fix.mocked})
    );
  });

  // Off duty nothing reads the location, so a fault mended in Settings would go on showing.
  const idle = !onlineAs && !job;
  useEffect(() => {
    if (idle) {
      const leaving = AppState.addEventListener(
        'change',
        state => state === 'background' && forgetPosition(),
      );
      return () => leaving.remove();
    }
  }, [idle]);

  return {
    kind,
    profile,
    job,
    setOnline,
    obstacle: obstacleOf(profile, connected),
    hint: hintOf(kind, onlineAs),
    resumes: profile?.online ? resumesAt(profile, now) : null,
  };
}
