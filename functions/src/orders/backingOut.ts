import {Refusal} from '@domain/contract/refusal';
import {LIMITS, TIMES} from '@domain/limits';
import {formatRupees} from '@domain/money';
import {cancellationFee, fullFee, isLetDown} from '@domain/orders/cancellation';
import {metresBetween} from '@domain/places/geo';
import {formatTime} from '@domain/time';
import {command} from '../core/atomically';
import {startSearch} from '../matching/dispatch';
import {chargeFee} from '../money/gateway';
import {lastPingAt, latestPing} from './latestPing';
import {move, outOfTurn} from './move';
import {orderOf} from './parties';

export const cancelOrder = command<'cancelOrder'>(
  async (work, uid, {orderId, fee: shown}) => {
    const order = await orderOf(work, 'customer', uid, orderId);
    if (order.status === 'cancelled' || order.status === 'no_provider') {
      return;
    }
    const pingedAt = await lastPingAt(work, order);
    const fee = cancellationFee(order, pingedAt, work.now);
    if (fee > shown) {
      throw new Refusal(
        'price_changed',
        `Cancelling now costs a fee of ${formatRupees(fee)}.`,
      );
    }
    await move(work, order, 'cancelled', 'customer', {ending: 'by_customer'});
    if (fee > 0) {
      await chargeFee(work, order, fee);
    }
  },
);

export const searchAgain = command<'searchAgain'>(
  async (work, uid, {orderId}) => {
    const order = await orderOf(work, 'customer', uid, orderId);
    if (order.status === 'searching') {
      return;
    }
    const pingedAt = await lastPingAt(work, order);
    if (!isLetDown(order, pingedAt, work.now)) {
      throw new Refusal(
        'conflict',
        'You can search again after 10 minutes of silence before the pick-up.',
      );
    }
    await startSearch(work, order, 'customer');
  },
);

export const releaseJob = command<'releaseJob'>(
  async (work, uid, {orderId}) => {
    const released = (
      await work.read('orders', orderId)
    )?.formerProviderIds.includes(uid);
    if (!released) {
      await startSearch(
        work,
        await orderOf(work, 'provider', uid, orderId),
        'provider',
      );
    }
  },
);

export const reportNoShow = command<'reportNoShow'>(
  async (work, uid, {orderId}) => {
    const order = await orderOf(work, 'provider', uid, orderId);
    if (order.ending === 'no_show') {
      return;
    }
    if (order.status !== 'arrived' || order.noShowAt === null) {
      throw outOfTurn(order, 'provider');
    }
    if (work.now < order.noShowAt) {
      throw new Refusal(
        'conflict',
        `Please wait until ${formatTime(order.noShowAt)} to report a no-show.`,
      );
    }
    const ping = await latestPing(work, order);
    if (
      !ping ||
      work.now - ping.at > TIMES.idleSilence ||
      metresBetween(ping, order.pickup) > LIMITS.noShowMetres
    ) {
      throw new Refusal(
        'conflict',
        `You must be within ${LIMITS.noShowMetres} m of the pick-up, with location on, to report a no-show.`,
      );
    }
    await move(work, order, 'cancelled', 'provider', {ending: 'no_show'});
    await chargeFee(work, order, fullFee(order));
  },
);
