import {randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {nextStop} from '@domain/orders/eta';
import type {Point} from '@domain/places/geo';
import {isSimulated} from '../city/cast';
import {isSimulating, simulate} from '../city/fleet';
import {find, localServer, read} from '../functions/localServer';
import type {Desk} from './client';
import {LocalGateway} from './gateway';
import {Link} from './link';
import {applicants, decide, reply} from './operator';
import {bringForward, scheduledOrders} from './scheduled';
import type {Sms} from './types';

type Answers = {
  [Name in keyof Desk]: (
    ...args: Parameters<Desk[Name]>
  ) => ReturnType<Desk[Name]> | Promise<ReturnType<Desk[Name]>>;
};

const runId = randomUUID();
const serials = {area: 0, phone: 0};
const inbox: Sms[] = [];
const gateway = new LocalGateway();
const links = new Map<string, Link>();

async function nextStopOf(providerId: string): Promise<Point | null> {
  const orders = await find('orders', {providerId, open: true});
  const job = orders.find(order => order.service !== 'rental');
  return job ? nextStop(job) : null;
}

const answers: Answers = {
  overview: async () => ({
    runId,
    inbox,
    nextCharge: gateway.nextCharge(),
    books: gateway.books(),
    simulating: isSimulating(),
    applicants: (await applicants()).filter(({phone}) => !isSimulated(phone)),
    scheduled: await scheduledOrders(),
    unanswered: await find('reports', {reply: null}),
  }),
  serial: of => serials[of]++,

  deliverSms(phone, text) {
    inbox.unshift({phone, text, at: Date.now()});
  },
  inbox: phone => inbox.filter(sms => sms.phone === phone),

  async charge(id, amount) {
    const payment = await read('payments', id);
    return gateway.charge(id, amount, payment?.customerId ?? '');
  },
  refund: paymentId => gateway.refund(paymentId),
  planGateway: plan => gateway.plan(plan),
  books: customerId =>
    gateway.books().filter(charge => charge.customerId === customerId),

  openLink(phoneId) {
    const link = links.get(phoneId) ?? new Link();
    links.set(phoneId, link);
    return link.ports;
  },
  setNetwork: (phoneId, mode) => links.get(phoneId)?.setMode(mode),
  closeLink(phoneId) {
    links.get(phoneId)?.close();
    links.delete(phoneId);
  },

  async signInToken(phone) {
    const {uid} = await localServer.auth.getUserByPhoneNumber(phone);
    return localServer.auth.createCustomToken(uid);
  },
  nextStop: nextStopOf,
  decide,
  reply,
  bringForward,
  simulate,
};

export const deskRoutes = new Hono();

for (const [name, answer] of Object.entries(answers)) {
  deskRoutes.post(`/${name}`, async context =>
    context.json({
      result: await Reflect.apply(answer, null, await context.req.json()),
    }),
  );
}
