import {omit} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import type {LaterTimes} from '@domain/orders/lapsedSlot';
import type {Order, Service} from '@domain/orders/order';
import {keptStore, type KeptStore} from '@/shared/storage/keptStore';
import {
  useCourierDraft,
  useOutstationDraft,
  useRentalSearch,
  useTaxiDraft,
} from './drafts';
import {useKnownOrders} from './knownOrders';

const useOrderIds = keptStore<Partial<Record<Service, string>>>(
  {name: 'draftOrderIds', version: 1},
  {},
);

/** The id under which a draft is placed. It lasts, so a retry makes no second order. */
export function draftOrderId(service: Service): string {
  const id = useOrderIds.getState()[service] ?? uuid();
  useOrderIds.setState({[service]: id});
  return id;
}

/** The unpaid order that this draft has been placed as, if any. */
export function useDraftOrder(service: Service): Order | undefined {
  const id = useOrderIds(ids => ids[service]);
  return useKnownOrders(known => (id ? known[id] : undefined));
}

export function renewDraftOrderId(service: Service): void {
  useOrderIds.setState(ids => omit(ids, [service]), true);
}

const empty =
  <Draft>(draft: KeptStore<Draft>) =>
  (): void =>
    draft.setState(draft.getInitialState(), true);

const EMPTY_DRAFT: Partial<Record<Service, () => void>> = {
  courier: empty(useCourierDraft),
  taxi: empty(useTaxiDraft),
  outstation: empty(useOutstationDraft),
};

/** A draft whose order was booked is done with. One whose order lapsed unpaid stays. */
export function retireDraftOf({id, service, status, search}: Order): void {
  if (useOrderIds.getState()[service] === id && status !== 'awaiting_payment') {
    renewDraftOrderId(service);
    if (status !== 'cancelled' || search) {
      EMPTY_DRAFT[service]?.();
    }
  }
}

/** Keeps a draft in step with its unpaid order, which has moved to later times. */
export function moveDraftOf({id, service}: Order, times: LaterTimes): void {
  const move: Partial<Record<Service, (times: LaterTimes) => void>> = {
    courier: useCourierDraft.setState,
    outstation: useOutstationDraft.setState,
    rental: useRentalSearch.setState,
  };
  if (useOrderIds.getState()[service] === id) {
    move[service]?.(times);
  }
}
