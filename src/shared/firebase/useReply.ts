import {useEffect, useEffectEvent} from 'react';
import {useOnline} from '../connectivity/connectivity';
import {useLive, type Live} from './useLive';

/** Asks once for each key, and again when the network returns if no answer came. */
export function useReply<Value>(
  key: string | null,
  ask: () => Promise<Value>,
): Live<Value> {
  const online = useOnline();
  const live = useLive<Value>(key, (onValue, onError) => {
    let wanted = true;
    ask().then(
      value => wanted && onValue(value),
      () => wanted && onError(),
    );
    return () => {
      wanted = false;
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
