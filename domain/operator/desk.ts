import type {Instant} from '../time';

export type TaskKind =
  | 'approval'
  | 'slip'
  | 'rates'
  | 'report'
  | 'stuck_payment'
  | 'silent_trip'
  | 'refused_step'
  | 'overdue_rental'
  | 'deletion';

/** One thing that waits for the operator. It goes when its cause does. */
export interface OperatorTask {
  id: string;
  kind: TaskKind;
  /** The path of the document to look at. */
  about: string;
  todo: string;
  photoKey: string | null;
  createdAt: Instant;
}

export const OPERATOR_ACTIONS = [
  'refund',
  'cancel',
  'complete',
  'compensate',
  'settle',
  'take down',
  'restore',
  'reply',
] as const;
export type OperatorActionName = (typeof OPERATOR_ACTIONS)[number];

/** The operator types the first five fields, so they may hold anything. */
export interface OperatorAction {
  id: string;
  action?: unknown;
  /** The id of the order, due, car or report. */
  target?: unknown;
  /** Whom to compensate. */
  to?: unknown;
  rupees?: unknown;
  text?: unknown;
  outcome?: 'done' | 'refused';
  detail?: string;
  handledAt?: Instant;
}
