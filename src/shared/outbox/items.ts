import type {Input} from '@domain/contract/callables';
import type {LocationPing} from '@domain/orders/ping';
import type {Instant} from '@domain/time';

interface Bodies {
  ping: LocationPing;
  step: Input<'advanceJob'>;
  /** Its id is the photo's key. The picture is its attachment. */
  photo: unknown;
  message: {text: string};
}

type ItemKind = keyof Bodies;

/** Something done on the phone that the server has yet to hear of. */
export type Item<Kind extends ItemKind = ItemKind> = {
  [Each in Kind]: Bodies[Each] & {
    kind: Each;
    id: string;
    orderId: string;
    at: Instant;
  };
}[Kind];

/** What goes in one request: several pings, or one item of another kind. */
export type Batch = [Item, ...Item[]];

export const PINGS_PER_BATCH = 200;
/** Nearly three hours of them. Android can't read back a stored value past 2 MB. */
export const MOST_PINGS = 2000;

export const isKind =
  <Kind extends ItemKind>(kind: Kind) =>
  (item: Item): item is Item & Item<Kind> =>
    item.kind === kind;

/**
 * A lane sends in order, and never waits for another. A job's pings share one
 * with its steps, as they are refused once the last step has ended the order.
 */
export const laneOf = ({kind, orderId}: Item): string =>
  kind === 'photo' ? kind : `${kind === 'message' ? 'chat' : 'job'} ${orderId}`;

/** A ping takes those behind it along, so that the marker moves once, to the newest. */
export function nextBatch(items: readonly Item[], lane: string): Batch | null {
  const [first, ...rest] = items.filter(item => laneOf(item) === lane);
  if (!first) {
    return null;
  }
  return first.kind === 'ping'
    ? [first, ...rest.filter(isKind('ping')).slice(0, PINGS_PER_BATCH - 1)]
    : [first];
}

export function withItem(items: readonly Item[], added: Item): Item[] {
  const all = [...items, added];
  const pings = all.filter(isKind('ping'));
  return pings.length > MOST_PINGS
    ? all.filter(item => item !== pings[0])
    : all;
}
