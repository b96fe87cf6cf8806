import {sumBy} from 'es-toolkit';
import type {Paise} from '@domain/money';
import type {PaymentGateway} from '../../functions/src/vendors/paymentGateway';

/** `down` fails before doing anything; `lose reply` does the work and then fails. */
export type Mood = 'work' | 'decline' | 'down' | 'lose reply';

export class LostReply extends Error {}

interface Ledger extends PaymentGateway {
  /** The successful charges, by the id that they were asked under. */
  books: Map<string, {amount: Paise; refunded: boolean}>;
  /** The money that it holds now. */
  held(): Paise;
}

export const paymentIdOf = (id: string): string => `pay/${id}`;

/**
 * The one stand-in for a payment gateway. It keeps the contract and its own
 * books, and `moodOf` says how each call goes.
 */
export function createLedger(
  moodOf: (call: keyof PaymentGateway, id: string) => Mood | Promise<Mood>,
): Ledger {
  const books: Ledger['books'] = new Map();

  async function attempt(
    call: keyof PaymentGateway,
    id: string,
    work: () => void,
  ): Promise<void> {
    const mood = await moodOf(call, id);
    if (mood === 'down') {
      throw new Error(`The ${call} failed.`);
    }
    if (mood !== 'decline') {
      work();
    }
    if (mood === 'lose reply') {
      throw new LostReply('The gateway did not answer.');
    }
  }

  return {
    books,
    held: () =>
      sumBy([...books.values()], ({amount, refunded}) =>
        refunded ? 0 : amount,
      ),

    async charge(id, amount) {
      await attempt('charge', id, () =>
        books.set(id, books.get(id) ?? {amount, refunded: false}),
      );
      return books.has(id)
        ? {status: 'paid', paymentId: paymentIdOf(id)}
        : {status: 'declined'};
    },

    async refund(paymentId) {
      const id = paymentId.replace(paymentIdOf(''), '');
      const charge = books.get(id);
      if (!charge) {
        throw new Error(`The gateway knows no payment ${paymentId}.`);
      }
      await attempt('refund', id, () => (charge.refunded = true));
    },
  };
}
