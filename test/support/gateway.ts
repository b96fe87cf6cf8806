import {createLedger, type Mood} from '../../dev/desk/ledger';

/** A gateway that stays in the mood that a test puts it in. */
export function createGateway() {
  const gateway = {
    charges: 'work' as Mood,
    refunds: 'work' as Mood,
    /** Runs while a charge is in flight, once. */
    meanwhile: null as null | (() => Promise<unknown>),

    ...createLedger(async call => {
      if (call === 'refund') {
        return gateway.refunds;
      }
      const {charges, meanwhile} = gateway;
      gateway.meanwhile = null;
      await meanwhile?.();
      return charges;
    }),
  };
  return gateway;
}
