import {clamp} from 'es-toolkit';
import type {Input} from '@domain/contract/callables';
import {Refusal} from '@domain/contract/refusal';
import {TIMES} from '@domain/limits';
import {lastHeardAt} from '@domain/orders/cancellation';
import {
  awaitsTurn,
  needsPhoto,
  needsPin,
  STEP_RESULTS,
} from '@domain/orders/jobSteps';
import type {Order} from '@domain/orders/order';
import {command} from '../core/atomically';
import type {Work} from '../core/work';
import {raiseTask} from '../operator/queue';
import {move, outOfTurn} from './move';
import {noSuchOrder} from './parties';

type Step = Input<'advanceJob'>;

function checkStep(order: Order, {step, photoKey, pinSkipped}: Step): void {
  if (step === 'return' && order.service !== 'courier') {
    throw new Refusal('invalid', 'Only a parcel can go back to its sender.');
  }
  if (step === 'turn' && !awaitsTurn(order)) {
    throw new Refusal('invalid', 'Only a round trip under way can start back.');
  }
  if (needsPhoto(order, step) && !photoKey) {
    throw new Refusal(
      'invalid',
      'Take a photo of the parcel first.',
      'photoKey',
    );
  }
  if (needsPin(order, step) && !pinSkipped) {
    throw new Refusal('conflict', 'Enter the customer’s PIN first.');
  }
}

function fieldsOf(
  work: Work,
  order: Order,
  {step, photoKey}: Step,
): Partial<Order> {
  switch (step) {
    case 'arrive':
      // The wait runs from when the server heard, which a phone can't backdate.
      return {
        noShowAt: Math.max(work.now, order.scheduledAt ?? 0) + TIMES.noShow,
      };
    case 'start':
      return {proofPhotoKey: photoKey};
    default:
      return {
        dropoffPhotoKey: photoKey,
        ending: step === 'return' ? 'returned' : 'done',
      };
  }
}

export const advanceJob = command<'advanceJob'>(async (work, uid, input) => {
  const {orderId, step, at, photoKey} = input;
  const order = await work.read('orders', orderId);
  const takenAway = order?.formerProviderIds.includes(uid);
  if (
    !order ||
    order.service === 'rental' ||
    (order.providerId !== uid && !takenAway)
  ) {
    throw noSuchOrder();
  }

  const {status, time} = STEP_RESULTS[step];
  const done =
    status === 'completed' ? order.status === 'completed' : !!order[time];
  if (done && !takenAway) {
    return;
  }
  if (takenAway || !order.open) {
    if (step !== 'arrive' && step !== 'turn') {
      const what = step === 'start' ? 'a pick-up' : 'finishing';
      const todo = `The provider ${uid} reported ${what} after losing this job. Find out what happened, and compensate them if that is fair.`;
      await raiseTask(
        work,
        'refused_step',
        `orders/${orderId}`,
        todo,
        photoKey,
      );
    }
    // Returned, so that the note to the operator is committed.
    return takenAway
      ? new Refusal('conflict', 'This job is no longer yours.')
      : outOfTurn(order, 'provider');
  }

  checkStep(order, input);
  const when = {[time]: clamp(at, lastHeardAt(order, null), work.now)};
  if (step === 'turn') {
    work.change('orders', order, when);
  } else {
    await move(work, order, status, 'provider', {
      ...fieldsOf(work, order, input),
      ...(needsPin(order, step) && {pin: 'unchecked'}),
      ...when,
    });
  }
});
