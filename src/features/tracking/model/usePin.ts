import {useEffect} from 'react';
import type {Order} from '@domain/orders/order';
import {keepOnlyOpen} from '@/entities/order/model/knownOrders';
import {partyName} from '@/entities/order/model/partyWords';
import {call} from '@/shared/firebase/call';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {ports} from '@/shared/ports/ports';
import {keptStore} from '@/shared/storage/keptStore';

/** By order id, for a rider with no network at the kerb. */
const useKeptPins = keptStore<Partial<Record<string, string>>>(
  {name: 'pins', version: 1},
  {},
);

interface Pin {
  /** Undefined until it has loaded. */
  digits: string | undefined;
  waive: () => Promise<unknown>;
  sendToRecipient: () => Promise<void>;
}

export function usePin(order: Order): Pin {
  const {data} = useLiveDoc('orderPins', order.id);
  const digits = useKeptPins(pins => pins[order.id]);

  useEffect(() => {
    if (data) {
      keepOnlyOpen(useKeptPins);
      useKeptPins.setState({[data.id]: data.pin});
    }
  }, [data]);

  return {
    digits,
    waive: () => call('waivePin', {orderId: order.id}),
    sendToRecipient: () =>
      ports().handset.shareText(
        'PIN for your parcel',
        `${partyName(order, 'provider')} is bringing you a parcel through Chowk. Give the PIN ${digits} to get it.`,
      ),
  };
}
