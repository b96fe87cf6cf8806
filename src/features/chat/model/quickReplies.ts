import type {Order, Side} from '@domain/orders/order';

type Replies = Record<Side, readonly string[]>;

const COMING: Replies = {
  customer: ['I’m at the pick-up', 'Where are you?', 'Please call me', 'OK'],
  provider: ['On my way', 'Stuck in traffic', 'Driving, will call soon', 'OK'],
};
const WAITING: Replies = {
  customer: ['Coming in 2 minutes', 'I can’t see you', 'Please call me', 'OK'],
  provider: ['I have arrived', 'I can’t find you', 'Please call me', 'OK'],
};
const CARRYING: Replies = {
  customer: ['How long will it take?', 'Please call me', 'Thank you'],
  provider: ['Almost there', 'Stuck in traffic', 'Please call me', 'OK'],
};
const RENTING: Replies = {
  customer: ['On my way', 'Running late', 'Please call me', 'Thank you'],
  provider: ['The car is ready', 'When will you come?', 'Please call me', 'OK'],
};

/** What that side most likely wants to say now, so that nobody types at the wheel. */
export function quickReplies(order: Order, side: Side): readonly string[] {
  if (order.service === 'rental') {
    return RENTING[side];
  }
  if (order.status === 'in_progress') {
    return CARRYING[side];
  }
  return (order.status === 'arrived' ? WAITING : COMING)[side];
}
