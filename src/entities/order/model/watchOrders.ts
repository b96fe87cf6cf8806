import {sideOf, type Order, type Side} from '@domain/orders/order';
import {notify} from '@/shared/actions/notify';
import {serverNow} from '@/shared/clock/serverClock';
import {
  stopAll,
  watchDoc,
  watchQuery,
  type Stop,
} from '@/shared/firebase/listen';
import {openOrders} from '../api/queries';
import {useSeenMessages} from './chat';
import {useKeptContacts} from './contacts';
import {retireDraftOf} from './draftOrders';
import {undoRefusedSteps, useTakenSteps} from './jobProgress';
import {
  forgetOrder,
  keepOnlyOpen,
  rememberOrders,
  useKnownOrders,
} from './knownOrders';
import {useKeptPings} from './latestPing';
import {lostJobNotice, noticesOf} from './notices';
import {watchReplies} from './replies';
import {isJobOf} from './stages';

function receive(orders: Order[], uid: string): void {
  const known = useKnownOrders.getState();
  rememberOrders(orders);
  for (const order of orders) {
    noticesOf(known[order.id], order, uid, serverNow()).forEach(notify);
    retireDraftOf(order);
  }
}

function watchSide(uid: string, side: Side): Stop {
  const asking = new Map<string, Stop>();

  /** The query says only that an order left it, and not how it ended. */
  function askAfter(left: Order): void {
    const stop = watchDoc('orders', left.id, order => {
      if (order?.open && sideOf(order, uid)) {
        return;
      }
      stop();
      asking.delete(left.id);
      if (order && sideOf(order, uid)) {
        receive([order], uid);
        return;
      }
      forgetOrder(left.id);
      if (isJobOf(left, uid)) {
        notify(lostJobNotice(left));
      }
    });
    asking.set(left.id, stop);
  }

  return stopAll(
    watchQuery(openOrders(uid, side), orders => {
      receive(orders, uid);
      const listed = new Set(orders.map(order => order.id));
      Object.values(useKnownOrders.getState())
        .filter(order => order.open && sideOf(order, uid) === side)
        .filter(({id}) => !listed.has(id) && !asking.has(id))
        .forEach(askAfter);
    }),
    () => asking.forEach(stop => stop()),
  );
}

function forgetEndedDetails(): void {
  keepOnlyOpen(useKeptContacts);
  keepOnlyOpen(useKeptPings);
  keepOnlyOpen(useSeenMessages);
  keepOnlyOpen(useTakenSteps);
}

/** Keeps the known orders current, and tells the person what changed. */
export const watchOrders = (uid: string): Stop =>
  stopAll(
    watchSide(uid, 'customer'),
    watchSide(uid, 'provider'),
    watchReplies(uid),
    useKnownOrders.subscribe(forgetEndedDetails),
    undoRefusedSteps(),
  );
