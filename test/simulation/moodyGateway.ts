import {MINUTE} from '@domain/time';
import {createLedger} from '../../dev/desk/ledger';

/** Fails, by the dice, in each way that the gateway's contract allows. */
export function createMoodyGateway({world, strikes, dice}) {
  /** When each charge goes through, which may be long after it was asked for. */
  const chargedAt = new Map();

  function charge(id) {
    if (strikes('gateway is down', 0.05)) {
      return 'down';
    }
    if (!chargedAt.has(id)) {
      if (strikes('gateway declines', 0.1)) {
        return 'decline';
      }
      const late = strikes('gateway succeeds late', 0.06)
        ? dice.between(0.2, 45) * MINUTE
        : 0;
      chargedAt.set(id, world.now + late);
    }
    return chargedAt.get(id) > world.now ||
      strikes('gateway hangs after charging', 0.05)
      ? 'lose reply'
      : 'work';
  }

  function refund() {
    if (strikes('gateway fails a refund', 0.25)) {
      return 'down';
    }
    return strikes('gateway hangs after refunding', 0.1)
      ? 'lose reply'
      : 'work';
  }

  return {
    chargedAt,
    ...createLedger((call, id) => (call === 'charge' ? charge(id) : refund())),
  };
}
