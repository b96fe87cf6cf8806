import {delay} from 'es-toolkit';
import type {Paise} from '@domain/money';
import {SECOND} from '@domain/time';
import {createLedger, LostReply, paymentIdOf, type Mood} from './ledger';
import type {Charge, GatewayOutcome, GatewayPlan} from './types';

const MOODS: Record<GatewayPlan['call'], Record<GatewayOutcome, Mood>> = {
  charge: {succeed: 'work', fail: 'decline', timeout: 'lose reply'},
  refund: {succeed: 'work', fail: 'down', timeout: 'lose reply'},
};

/** Longer than the server waits for an answer. */
const SILENCE = 10 * SECOND;

async function failSlowlyIfLost(error: unknown): Promise<never> {
  await delay(error instanceof LostReply ? SILENCE : 0);
  throw error;
}

/** The gateway of `npm run dev`, which fails when the panel or a test plans it. */
export class LocalGateway {
  private readonly plans = new Map<string, GatewayOutcome[]>();
  /** By the charge's id. */
  private readonly customers = new Map<string, string>();
  private readonly ledger = createLedger((call, id) => {
    const planned = [id, this.customers.get(id), 'anyone']
      .map(subject => this.plans.get(`${call} ${subject}`))
      .find(outcomes => outcomes?.length);
    return MOODS[call][planned?.shift() ?? 'succeed'];
  });

  plan({call, subject, outcomes}: GatewayPlan): void {
    this.plans.set(`${call} ${subject}`, outcomes);
  }

  nextCharge(): GatewayOutcome {
    return this.plans.get('charge anyone')?.[0] ?? 'succeed';
  }

  books(): Charge[] {
    return [...this.ledger.books].map(([id, entry]) => ({
      ...entry,
      id,
      paymentId: paymentIdOf(id),
      customerId: this.customers.get(id) ?? '',
    }));
  }

  async charge(
    id: string,
    amount: Paise,
    customerId: string,
  ): Promise<string | null> {
    this.customers.set(id, customerId);
    const result = await this.ledger.charge(id, amount).catch(failSlowlyIfLost);
    return result.status === 'paid' ? result.paymentId : null;
  }

  refund(paymentId: string): Promise<void> {
    return this.ledger.refund(paymentId).catch(failSlowlyIfLost);
  }
}
