import {sumBy} from 'es-toolkit';

/** `down` fails before doing anything; `lose reply` does the work and then fails. */
type Mood = 'work' | 'decline' | 'down' | 'lose reply';

/** A gateway that keeps its own books, for tests to compare with the server's. */
export function createLedgerGateway() {
  const gateway = {
    charges: 'work' as Mood,
    refunds: 'work' as Mood,
    /** Runs while a charge is in flight, once. */
    meanwhile: null as null | (() => Promise<unknown>),
    books: new Map<string, {amount: number; refunded: boolean}>(),

    /** The money that it holds now. */
    held: () =>
      sumBy([...gateway.books.values()], entry =>
        entry.refunded ? 0 : entry.amount,
      ),

    async charge(id: string, amount: number) {
      const {charges: mood, meanwhile} = gateway;
      gateway.meanwhile = null;
      await meanwhile?.();
      if (mood === 'down') {
        throw new Error('The gateway is down.');
      }
      if (!gateway.books.has(id)) {
        if (mood === 'decline') {
          return {status: 'declined' as const};
        }
        gateway.books.set(id, {amount, refunded: false});
      }
      if (mood === 'lose reply') {
        throw new Error('The reply was lost.');
      }
      return {status: 'paid' as const, paymentId: `pay/${id}`};
    },

    async refund(paymentId: string) {
      if (gateway.refunds === 'down') {
        throw new Error('The gateway is down.');
      }
      gateway.books.get(paymentId.replace('pay/', ''))!.refunded = true;
      if (gateway.refunds === 'lose reply') {
        throw new Error('The reply was lost.');
      }
    },
  };
  return gateway;
}
