import {Refusal} from '@domain/contract/refusal';
import {LIMITS} from '@domain/limits';
import {awaitsPin} from '@domain/orders/jobSteps';
import type {Order} from '@domain/orders/order';
import {counted} from '@domain/words';
import {command} from '../core/atomically';
import {randomDigits} from '../core/randomDigits';
import type {Work} from '../core/work';
import {outOfTurn} from './move';
import {orderOf} from './parties';

const LOCKED =
  'Too many wrong PINs. Ask the customer to waive the PIN in their app.';

export const checkPin = command<'checkPin'>(
  async (work, uid, {orderId, pin}) => {
    const [order, secret] = await Promise.all([
      orderOf(work, 'provider', uid, orderId),
      work.read('orderPins', orderId),
    ]);
    if (!secret || !awaitsPin(order)) {
      return;
    }
    if (!order.open) {
      return outOfTurn(order, 'provider');
    }
    if (secret.guessesLeft === 0) {
      return new Refusal('too_many', LOCKED, 'pin');
    }
    const guessesLeft = secret.guessesLeft - 1;
    work.change('orderPins', secret, {guessesLeft});
    if (pin === secret.pin) {
      work.change('orders', order, {pin: 'verified'});
      return;
    }
    if (guessesLeft > 0) {
      return new Refusal(
        'invalid',
        `That PIN is wrong. You have ${counted(guessesLeft, 'attempt')} left.`,
        'pin',
      );
    }
    work.change('orders', order, {pin: 'locked'});
    return new Refusal('too_many', LOCKED, 'pin');
  },
);

export const waivePin = command<'waivePin'>(async (work, uid, {orderId}) => {
  const order = await orderOf(work, 'customer', uid, orderId);
  if (order.open && awaitsPin(order)) {
    work.change('orders', order, {pin: 'waived'});
  }
});

export function issuePin(work: Work, order: Order): void {
  work.change('orders', order, {pin: 'required'});
  work.put('orderPins', {
    id: order.id,
    customerId: order.customerId,
    pin: randomDigits(LIMITS.pinDigits),
    guessesLeft: LIMITS.pinGuesses,
  });
}
