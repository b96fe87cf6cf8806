import type {Paise} from '@domain/money';
import type {Order} from '@domain/orders/order';
import type {Report} from '@domain/orders/report';
import type {Approval, ProviderKind} from '@domain/providers/provider';
import type {Instant} from '@domain/time';

export interface Sms {
  phone: string;
  text: string;
  at: Instant;
}

/** With `timeout` the gateway does what was asked, and its answer is lost. */
export type GatewayOutcome = 'succeed' | 'fail' | 'timeout';

/** How the next calls end, in turn. Those after them succeed. */
export interface GatewayPlan {
  call: 'charge' | 'refund';
  /** A charge's id, a customer's id, or `anyone`. */
  subject: string;
  outcomes: GatewayOutcome[];
}

export interface Charge {
  /** The order's id, followed by `:fee` for a cancellation fee. */
  id: string;
  paymentId: string;
  customerId: string;
  amount: Paise;
  refunded: boolean;
}

/** With `silent` nothing gets through, and the phone still believes it is connected. */
export type NetworkMode = 'on' | 'slow' | 'silent' | 'off';

/** The ports through which one phone reaches the emulators. */
export interface LinkPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface Applicant extends Approval {
  profileId: string;
  phone: string;
  name: string;
  kind: ProviderKind;
  vehicle: string | null;
}

/** All that the panel shows of the server's side. */
export interface Overview {
  /** Differs at each start, as the emulators then begin empty. */
  runId: string;
  inbox: Sms[];
  nextCharge: GatewayOutcome;
  books: Charge[];
  simulating: boolean;
  applicants: Applicant[];
  scheduled: Order[];
  unanswered: Report[];
}
