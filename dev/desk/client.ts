import type {Paise} from '@domain/money';
import type {Point} from '@domain/places/geo';
import type {Approval} from '@domain/providers/provider';
import {urlOf} from '../emulators/addresses';
import type {
  Charge,
  GatewayPlan,
  LinkPorts,
  NetworkMode,
  Overview,
  Sms,
} from './types';

/**
 * The desk plays the world around Chowk: the SMS network, the payment gateway,
 * each phone's signal and the operator. It lives in the process of `npm run dev`.
 */
export interface Desk {
  overview(): Overview;
  /** A number that nobody else on this stack is given, so that tests keep apart. */
  serial(of: 'area' | 'phone'): number;

  deliverSms(phone: string, text: string): void;
  /** Newest first. */
  inbox(phone: string): Sms[];

  /** The payment's id, or null if it was declined. */
  charge(id: string, amount: Paise): string | null;
  refund(paymentId: string): void;
  planGateway(plan: GatewayPlan): void;
  books(customerId: string): Charge[];

  openLink(phoneId: string): LinkPorts;
  setNetwork(phoneId: string, mode: NetworkMode): void;
  closeLink(phoneId: string): void;

  signInToken(phone: string): string;
  nextStop(providerId: string): Point | null;
  decide(profileId: string, approval: Approval): void;
  reply(reportId: string, text: string): void;
  bringForward(orderId: string): void;
  simulate(on: boolean): void;
}

export async function askDesk<Name extends keyof Desk>(
  name: Name,
  ...args: Parameters<Desk[Name]>
): Promise<ReturnType<Desk[Name]>> {
  const response = await fetch(`${urlOf('desk')}/${name}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(args),
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return ((await response.json()) as {result: ReturnType<Desk[Name]>}).result;
}
