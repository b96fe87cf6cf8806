import type {Price} from '@domain/fares/quote';
import {formatRupees} from '@domain/money';
import type {Quoting} from '@/entities/order/model/useQuote';

export const priceOf = (
  {quote}: Quoting,
  choice: Price['choice'] | null,
): Price | undefined => quote?.prices.find(price => price.choice === choice);

/** A price for its card. The dots hold its room while it loads. */
export function figureOf(
  quoting: Quoting,
  choice: Price['choice'],
): string | undefined {
  const price = priceOf(quoting, choice);
  if (price) {
    return formatRupees(price.total);
  }
  return quoting.status === 'loading' ? '…' : undefined;
}
