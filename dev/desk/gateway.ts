import {delay} from 'es-toolkit';
import type {Paise} from '@domain/money';
import {SECOND} from '@domain/time';
import type {Charge, GatewayOutcome, GatewayPlan} from './types';

/** Longer than the server waits for an answer. */
const SILENCE = 10 * SECOND;

async function loseTheAnswer(): Promise<never> {
  await delay(SILENCE);
  throw new Error('The gateway timed out.');
}

/** A payment gateway that keeps its own books, and fails when it is told to. */
export class LocalGateway {
  private readonly charges = new Map<string, Charge>();
  private readonly plans = new Map<string, GatewayOutcome[]>();

  plan({call, subject, outcomes}: GatewayPlan): void {
    this.plans.set(`${call} ${subject}`, outcomes);
  }

  nextCharge(): GatewayOutcome {
    return this.plans.get('charge anyone')?.[0] ?? 'succeed';
  }

  books(): Charge[] {
    return [...this.charges.values()];
  }

  async charge(
    id: string,
    amount: Paise,
    customerId: string,
  ): Promise<string | null> {
    const outcome = this.takeOutcome('charge', {id, customerId});
    if (outcome !== 'fail' && !this.charges.has(id)) {
      const paymentId = `pay_${this.charges.size + 1}`;
      this.charges.set(id, {
        id,
        paymentId,
        customerId,
        amount,
        refunded: false,
      });
    }
    if (outcome === 'timeout') {
      await loseTheAnswer();
    }
    return this.charges.get(id)?.paymentId ?? null;
  }

  async refund(paymentId: string): Promise<void> {
    const charge = this.books().find(each => each.paymentId === paymentId);
    if (!charge) {
      throw new Error(`The gateway knows no payment ${paymentId}.`);
    }
    const outcome = this.takeOutcome('refund', charge);
    if (outcome === 'fail') {
      throw new Error('The refund failed.');
    }
    charge.refunded = true;
    if (outcome === 'timeout') {
      await loseTheAnswer();
    }
  }

  private takeOutcome(
    call: GatewayPlan['call'],
    {id, customerId}: Pick<Charge, 'id' | 'customerId'>,
  ): GatewayOutcome {
    const planned = [id, customerId, 'anyone']
      .map(subject => this.plans.get(`${call} ${subject}`))
      .find(outcomes => outcomes?.length);
    return planned?.shift() ?? 'succeed';
  }
}
