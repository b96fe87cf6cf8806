import type {Price} from '@domain/fares/quote';
import {formatRupees} from '@domain/money';
import type {Quoting} from '@/entities/order/model/useQuote';

export const priceOf = (
  {quote}: Quoting,
  choice: Price['choice'] | null,
): Price | undefined => quote?.prices.find(price => price.choice === choice);

/** "₹3,300", or "₹3,300+" where something still to be chosen may add to it. */
export const totalWords = ({total}: Price, mayRise: boolean): string =>
  `${formatRupees(total)}${mayRise ? '+' : ''}`;

/** A price for its card. The dots hold its room while it loads. */
export function figureOf(
  quoting: Quoting,
  choice: Price['choice'],
  mayRise = false,
): string | undefined {
  const price = priceOf(quoting, choice);
  if (price) {
    return totalWords(price, mayRise);
  }
  return quoting.status === 'loading' ? '…' : undefined;
}
