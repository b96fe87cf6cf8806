import {expect} from '@playwright/test';
import type {Person} from '../../../dev/city/people';
import {askDesk} from '../../../dev/desk/client';
import {decide} from '../../../dev/desk/operator';
import type {GatewayOutcome, GatewayPlan} from '../../../dev/desk/types';
import {find, localServer, read} from '../../../dev/functions/localServer';
import {codeIn} from '../../../dev/steps/joining';

export const sms = {
  /** Newest first. */
  inbox: (phone: string) => askDesk('inbox', phone),

  /** Waits until the number has had that many messages, and reads the newest. */
  async code(phone: string, messages = 1) {
    await expect.poll(() => sms.inbox(phone)).toHaveLength(messages);
    return codeIn((await sms.inbox(phone))[0]!.text);
  },
};

const plan =
  (call: GatewayPlan['call']) =>
  (whose: Person | string, ...outcomes: GatewayOutcome[]) =>
    askDesk('planGateway', {
      call,
      subject: typeof whose === 'string' ? whose : whose.uid,
      outcomes,
    });

/** Plans are for one customer or one order's id, so that tests don't meet each other's. */
export const gateway = {
  nextCharges: plan('charge'),
  nextRefunds: plan('refund'),
  books: ({uid}: Person) => askDesk('books', uid),
};

/** The database console, which no rule restrains. */
export const operator = {db: localServer.db, read, find, decide};
