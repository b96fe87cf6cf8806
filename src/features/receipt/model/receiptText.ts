import {compact} from 'es-toolkit';
import {formatRupees} from '@domain/money';
import {
  earningsOf,
  SERVICE_NAMES,
  type Order,
  type Side,
} from '@domain/orders/order';
import {feeWords, paymentWords} from '@/entities/order/model/moneyWords';
import {partyName, sideName} from '@/entities/order/model/partyWords';
import {factsOf, placesOf, timelineOf, type Fact} from './facts';

const line = ({label, value}: Fact): string => `${label}: ${value}`;

/** It holds no phone number, flat or note, as it is made to be passed on. */
export function receiptText(order: Order, side: Side): string {
  const earned = side === 'provider' && order.status === 'completed';
  const paragraphs = [
    [`Chowk receipt: ${SERVICE_NAMES[order.service]}`],
    [
      order.provider &&
        `${sideName(order, 'provider')}: ${partyName(order, 'provider')}`,
      ...[...placesOf(order), ...factsOf(order)].map(line),
    ],
    timelineOf(order).map(line),
    [
      ...order.parts.map(part => `${part.label}: ${formatRupees(part.amount)}`),
      `Total: ${formatRupees(order.total)}`,
      `Payment: ${paymentWords(order, side).label}`,
      side === 'customer' && feeWords(order),
      earned && `Payout: ${formatRupees(earningsOf(order))}`,
    ],
  ];
  return paragraphs.map(lines => compact(lines).join('\n')).join('\n\n');
}
