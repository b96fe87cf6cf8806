import {omit} from 'es-toolkit';
import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {STEP_RESULTS, type JobStep} from '@domain/orders/jobSteps';
import {isOpen} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import type {Instant} from '@domain/time';
import {useUid} from '@/entities/account/model/account';
import {serverNow} from '@/shared/clock/serverClock';
import type {Stop} from '@/shared/firebase/listen';
import {outbox, whenRefused} from '@/shared/outbox/outbox';
import {keptStore} from '@/shared/storage/keptStore';
import {useKeptContacts} from './contacts';
import {useKnownOrders} from './knownOrders';
import {isJobOf} from './stages';

interface Taken {
  step: JobStep;
  at: Instant;
  pinSkipped: boolean;
}

/**
 * The steps taken on this phone, by order id. The outbox alone won't do, as a
 * step leaves it a moment before the order shows the result.
 */
export const useTakenSteps = keptStore<Partial<Record<string, Taken[]>>>(
  {name: 'takenSteps', version: 1},
  {},
);

const ENDINGS = {
  arrive: null,
  start: null,
  turn: null,
  complete: 'done',
  return: 'returned',
} as const;

function withStep(order: Order, {step, at, pinSkipped}: Taken): Order {
  const {status, time} = STEP_RESULTS[step];
  return order.open && !order[time]
    ? {
        ...order,
        status,
        [time]: at,
        open: isOpen(status),
        ending: ENDINGS[step],
        pin: pinSkipped ? 'unchecked' : order.pin,
      }
    : order;
}

/** The order as it will be once the server has heard of every step taken here. */
export function useWithTakenSteps<Given extends Order | null | undefined>(
  order: Given,
): Order | Given {
  const steps = useTakenSteps(all => (order ? all[order.id] : undefined));
  return useMemo(
    () => (order && steps ? steps.reduce<Order>(withStep, order) : order),
    [order, steps],
  );
}

/** The job that this person is on, whichever role is showing. */
export function useCurrentJob(): Order | null {
  const uid = useUid();
  const job = useWithTakenSteps(
    useKnownOrders(known =>
      Object.values(known).findLast(order => isJobOf(order, uid)),
    ),
  );
  return job?.open ? job : null;
}

/** Counts the step as done now, and sends it and its photo when it can. */
export async function takeStep(
  orderId: string,
  step: JobStep,
  {photo, pinSkipped = false}: {photo?: string; pinSkipped?: boolean} = {},
): Promise<void> {
  const taken = {step, at: serverNow(), pinSkipped};
  const photoKey = photo ? uuid() : null;
  if (photoKey) {
    await outbox.add(
      {kind: 'photo', id: photoKey, orderId, at: taken.at},
      photo,
    );
  }
  const id = `${orderId}_${step}`;
  await outbox.add({kind: 'step', id, orderId, photoKey, ...taken});
  useTakenSteps.setState(all => ({
    [orderId]: [...(all[orderId] ?? []), taken],
  }));
  if (ENDINGS[step]) {
    useKeptContacts.setState(all => omit(all, [orderId]), true);
  }
}

/** A job with a refused step falls back to what the server says of it. */
export const undoRefusedSteps = (): Stop =>
  whenRefused(({item}) => {
    if (item.kind === 'step') {
      useTakenSteps.setState(all => omit(all, [item.orderId]), true);
    }
  });
