const MINUTE = 60_000;

/** Keeps the gateway's contract, and its own books, while failing in each way that the contract allows. */
export function createMoodyGateway({world, strikes, dice}) {
  const books = new Map();
  const silence = () => new Error('The gateway did not answer.');
  return {
    books,

    async charge(id, amount) {
      if (strikes('gateway is down', 0.05)) {
        throw silence();
      }
      if (!books.has(id)) {
        if (strikes('gateway declines', 0.1)) {
          return {status: 'declined'};
        }
        const late = strikes('gateway succeeds late', 0.06)
          ? dice.between(0.2, 45) * MINUTE
          : 0;
        books.set(id, {amount, chargedAt: world.now + late, refunded: false});
      }
      if (
        books.get(id).chargedAt > world.now ||
        strikes('gateway hangs after charging', 0.05)
      ) {
        throw silence();
      }
      return {status: 'paid', paymentId: id};
    },

    async refund(id) {
      if (strikes('gateway fails a refund', 0.25)) {
        throw silence();
      }
      books.get(id).refunded = true;
      if (strikes('gateway hangs after refunding', 0.1)) {
        throw silence();
      }
    },
  };
}
