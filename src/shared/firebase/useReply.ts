import {useEffect, useEffectEvent} from 'react';
import {useOnline} from '../connectivity/connectivity';
import {useLive, type Live} from './useLive';

/** Asks for each key, once or every so often, and again when the network returns if no answer came. */
export function useReply<Value>(
  key: string | null,
  ask: () => Promise<Value>,
  {everyMs}: {everyMs?: number} = {},
): Live<Value> {
  const online = useOnline();
  const live = useLive<Value>(key, (onValue, onError) => {
    let wanted = true;
    const refresh = (): Promise<unknown> =>
      ask().then(
        value => wanted && onValue(value),
        () => wanted && onError(),
      );
    refresh();
    const timer = everyMs ? setInterval(refresh, everyMs) : undefined;
    return () => {
      wanted = false;
      clearInterval(timer);
    };
  });

  const failed = live.status === 'failed';
  const resume = useEffectEvent(() => failed && live.retry());
  useEffect(() => {
    if (online) {
      resume();
    }
  }, [online]);

  return failed && !online ? {...live, status: 'offline'} : live;
}
