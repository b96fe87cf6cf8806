import type {Instant} from '../time';

export interface Message {
  id: string;
  orderId: string;
  /** Whose job it was then: a later provider doesn't see this conversation. */
  providerId: string;
  authorId: string;
  text: string;
  at: Instant;
  purgeAt: Instant;
}
