import {isWithinHours} from '@domain/providers/hours';
import {isApproved} from '@domain/providers/provider';
import {SECOND} from '@domain/time';
import {
  hoursOf,
  onlineKind,
  useProfiles,
} from '@/entities/provider/model/profiles';
import {notify} from '@/shared/actions/notify';
import {serverNow} from '@/shared/clock/serverClock';

/** Tells a provider who is offline when their weekly hours start, until stopped. */
export function remindOfHours(): () => void {
  let lastLook = serverNow();
  const timer = setInterval(() => {
    const state = useProfiles.getState();
    const hours = hoursOf(state);
    const now = serverNow();
    const started =
      isWithinHours(hours, now) && !isWithinHours(hours, lastLook);
    const mayWork = state.profiles?.some(
      each => each.kind !== 'owner' && isApproved(each),
    );
    lastLook = now;
    if (started && mayWork && !onlineKind(state)) {
      notify({
        id: 'hours',
        title: 'Your working hours have started',
        body: 'Go online to get jobs.',
      });
    }
  }, 20 * SECOND);
  return () => clearInterval(timer);
}
