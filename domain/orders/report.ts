import type {Instant} from '../time';

/** A problem with an order, which only its author and the operator read. */
export interface Report {
  id: string;
  orderId: string;
  authorId: string;
  text: string;
  photoKey: string | null;
  createdAt: Instant;
  reply: string | null;
  repliedAt: Instant | null;
}
