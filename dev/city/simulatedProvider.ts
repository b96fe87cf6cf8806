import {delay, noop} from 'es-toolkit';
import {doc, onSnapshot, setLogLevel} from 'firebase/firestore';
import {TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import {pingOf} from '@domain/orders/ping';
import {metresBetween, type Point} from '@domain/places/geo';
import type {WorkerKind} from '@domain/providers/provider';
import {SECOND} from '@domain/time';
import {hasReached, towards} from './driving';
import {orderOf, takeStep} from './errands';
import type {HeadlessPhone} from './headlessPhone';
import type {Identity} from './people';

// A ping that races a cancellation is refused, which the SDK would log as an error.
setLogLevel('silent');

// Whatever its length, a trip takes about a minute.
const PAUSE = 4 * SECOND;
const PINGS_TO_PICKUP = 4;
const PINGS_TO_DROPOFF = 6;

/** A driver or delivery person who accepts every offer and sees it through. */
export class SimulatedProvider {
  private job: Promise<void> | null = null;
  private stopListening = noop;
  private heartbeat?: ReturnType<typeof setInterval>;

  constructor(
    private readonly identity: Identity,
    readonly phone: HeadlessPhone,
    private position: Point,
  ) {}

  async startShift(): Promise<void> {
    await this.report('goOnline');
    this.heartbeat = setInterval(
      () => this.waitAt(this.position),
      TIMES.heartbeat,
    );
    const {db, uid} = this.phone;
    this.stopListening = onSnapshot(doc(db, 'offers', uid), offer => {
      if (offer.exists()) {
        this.take(offer.get('orderId'));
      }
    });
  }

  /** Takes no more offers. A job under way is still finished. */
  async endShift(): Promise<void> {
    clearInterval(this.heartbeat);
    this.stopListening();
    await this.phone.call('goOffline');
    Promise.resolve(this.job).then(this.phone.switchOff);
  }

  couldTake({kind, vehicleClass}: Order): boolean {
    const {role, vehicle} = this.identity;
    return role === kind && (!vehicleClass || vehicleClass === vehicle?.class);
  }

  waitAt(position: Point): void {
    if (!this.job) {
      this.position = position;
      // The next heartbeat makes up for one that is lost to a rebuild.
      this.report('reportPosition').catch(noop);
    }
  }

  private report(name: 'goOnline' | 'reportPosition'): Promise<unknown> {
    const kind = this.identity.role as WorkerKind;
    return this.phone.call(name, {...this.position, kind});
  }

  private take(orderId: string): void {
    const job: Promise<void> = Promise.resolve(this.job)
      .then(() => this.work(orderId))
      .catch(error => this.explain(orderId, error))
      .finally(() => {
        this.job = this.job === job ? null : this.job;
        this.waitAt(this.position);
      });
    this.job = job;
  }

  private async work(orderId: string): Promise<void> {
    await delay(PAUSE);
    await this.phone.call('acceptOffer', {orderId});
    const order = await orderOf(orderId);
    await this.drive(order, order.pickup, PINGS_TO_PICKUP);
    await takeStep(this.phone, orderId, 'arrive');
    await delay(PAUSE);
    await takeStep(this.phone, orderId, 'start');
    await this.drive(order, order.dropoff ?? order.pickup, PINGS_TO_DROPOFF);
    if (order.roundTrip) {
      await takeStep(this.phone, orderId, 'turn');
      await this.drive(order, order.pickup, PINGS_TO_DROPOFF);
    }
    await takeStep(this.phone, orderId, 'complete');
    await this.phone.call('rateOrder', {orderId, stars: 5});
  }

  private async drive(order: Order, stop: Point, pings: number): Promise<void> {
    const stride = metresBetween(this.position, stop) / pings;
    await this.ping(order);
    while (!hasReached(this.position, stop)) {
      await delay(TIMES.ping);
      this.position = towards(this.position, stop, stride);
      await this.ping(order);
    }
  }

  private ping(order: Order): Promise<void> {
    const ping = pingOf(order, this.position, Date.now());
    return this.phone.write('locationPings', ping);
  }

  /** Being cancelled on is part of the work; anything else is worth a line. */
  private async explain(orderId: string, error: unknown): Promise<void> {
    if ((await orderOf(orderId)).open) {
      console.warn(`${this.identity.name} gave up order ${orderId}: ${error}`);
    }
  }
}
