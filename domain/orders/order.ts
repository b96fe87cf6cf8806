import type {FarePart} from '../fares/fare';
import type {Rates} from '../fares/rates';
import {providerShare, type Paise} from '../money';
import type {AddressedPlace, Place} from '../places/place';
import type {ProviderKind} from '../providers/provider';
import type {Vehicle, VehicleClass} from '../providers/vehicle';
import type {CarCategory, Inspection} from '../rentals/car';
import type {Day, Instant} from '../time';

export const SERVICES = ['courier', 'taxi', 'rental', 'outstation'] as const;
export type Service = (typeof SERVICES)[number];
export const SERVICE_NAMES: Record<Service, string> = {
  courier: 'Courier',
  taxi: 'Taxi',
  outstation: 'Outstation',
  rental: 'Car rental',
};
export const SERVED_BY: Record<Service, ProviderKind> = {
  courier: 'delivery',
  taxi: 'driver',
  outstation: 'driver',
  rental: 'owner',
};

export const OPEN_STATUSES = [
  'awaiting_payment',
  'searching',
  'assigned',
  'arrived',
  'in_progress',
] as const;
export const ENDED_STATUSES = [
  'completed',
  'cancelled',
  'no_provider',
] as const;
export type OrderStatus =
  (typeof OPEN_STATUSES)[number] | (typeof ENDED_STATUSES)[number];

export const ITEM_TYPES = ['document', 'parcel', 'package'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];
export const ITEM_NAMES: Record<ItemType, string> = {
  document: 'Document',
  parcel: 'Parcel',
  package: 'Package',
};

export const SIZES = ['S', 'M', 'L'] as const;
export type Size = (typeof SIZES)[number];
export const SIZE_NAMES: Record<Size, string> = {
  S: 'Small',
  M: 'Medium',
  L: 'Large',
};

export const DELIVERY_PREFS = ['hand_over', 'leave_at_door'] as const;
export type DeliveryPref = (typeof DELIVERY_PREFS)[number];
export const DELIVERY_PREF_NAMES: Record<DeliveryPref, string> = {
  hand_over: 'Hand over only',
  leave_at_door: 'Leave at door',
};

export const PAY_METHODS = ['online', 'cash'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];
export const takesCash = (service: Service): boolean =>
  SERVED_BY[service] === 'driver';

/** `charging` lasts until the gateway has answered, however many tries that takes. */
export type PaymentState =
  'charging' | 'declined' | 'paid' | 'refunding' | 'refunded';

export type Side = 'customer' | 'provider';

/** Why an order ended. */
export type Ending =
  | 'done'
  | 'returned'
  | 'unpaid'
  | 'by_customer'
  | 'by_owner'
  | 'by_operator'
  | 'no_show'
  | 'nobody'
  | 'declined'
  | 'expired'
  | 'unavailable';

export interface Party {
  /** Empty once that person has deleted their account. */
  name: string;
  rating: number | null;
}

export interface Order {
  id: string;
  service: Service;
  kind: ProviderKind;
  status: OrderStatus;
  /** False once ended, so that one equality finds every active order. */
  open: boolean;
  ending: Ending | null;
  /** Tells a repeat of the request that placed it from an edit. */
  fingerprint: string;

  customerId: string;
  customer: Party;
  /** For a rental, the owner from the moment it is paid. */
  providerId: string | null;
  provider: Party | null;
  vehicle: Vehicle | null;

  /** For a rental, only the city. */
  pickup: Place;
  dropoff: Place | null;
  /** Road distance and duration, one way; 0 for a rental. */
  km: number;
  minutes: number;
  /** A scheduled trip's or a rental's start. */
  scheduledAt: Instant | null;
  /** A round trip's or a rental's end. */
  returnAt: Instant | null;
  vehicleClass: VehicleClass | null;
  itemType: ItemType | null;
  size: Size | null;
  deliveryPref: DeliveryPref | null;
  /** It may hold a gate code or a number, so once the order ends only its contacts keep it. */
  notes: string;
  passengers: number | null;
  roundTrip: boolean | null;
  rentalCarId: string | null;
  rentalStart: Day | null;
  rentalEnd: Day | null;
  car: {name: string; category: CarCategory; photoKey: string | null} | null;

  /** The fare's parts, then any earlier fees that this order carries. */
  parts: FarePart[];
  /** The sum of the parts: what the customer pays. */
  total: Paise;
  /** The fare without carried fees: the base of the payout and of the 10% fee. */
  fareEstimate: Paise;
  fareFinal: Paise | null;
  /** The rates behind the fare. */
  rates: Rates;
  dueIds: string[];
  payMethod: PayMethod;
  paymentId: string | null;
  /** Null for cash, and before the first try. */
  paymentState: PaymentState | null;
  /** A `declined` fee could not be charged, so a later order carries it. */
  fee: {amount: Paise; state: PaymentState} | null;

  /** When the search, or an owner's time to answer, starts and ends. */
  search: {startsAt: Instant; endsAt: Instant} | null;
  offer: {providerId: string; expiresAt: Instant} | null;
  askedIds: string[];
  /** Those who took the job and no longer have it. */
  formerProviderIds: string[];

  /** `locked` has run out of guesses; `unchecked` went on with no network. */
  pin: 'required' | 'locked' | 'verified' | 'waived' | 'unchecked' | null;
  proofPhotoKey: string | null;
  dropoffPhotoKey: string | null;
  handover: Inspection | null;
  handback: Inspection | null;
  /** How many messages each side has sent. */
  messages: Record<Side, number>;
  /** The stars that each side gave. */
  stars: Record<Side, number | null>;

  createdAt: Instant;
  assignedAt: Instant | null;
  arrivedAt: Instant | null;
  /** From when the provider may report a no-show. */
  noShowAt: Instant | null;
  startedAt: Instant | null;
  /** Only a round trip that has started back has it. */
  turnedAt?: Instant;
  endedAt: Instant | null;
  dueAt: Instant | null;
}

/**
 * What only some may read of an order; it shares the order's id. The provider
 * is named, and their number and car shown, only from assignment to the end.
 */
export interface OrderContacts {
  id: string;
  customerId: string;
  customerPhone: string;
  pickupAddress: string;
  dropoffAddress: string;
  notes: string;
  recipient: {name: string; phone: string} | null;
  providerId: string | null;
  providerPhone: string | null;
  car: {plate: string; place: AddressedPlace} | null;
}

/** Only the customer reads it; it shares the order's id. */
export interface OrderPin {
  id: string;
  customerId: string;
  pin: string;
  guessesLeft: number;
}

export function sideOf(order: Order, userId: string): Side | null {
  if (order.customerId === userId) {
    return 'customer';
  }
  return order.providerId === userId ? 'provider' : null;
}

export const otherSide = (side: Side): Side =>
  side === 'customer' ? 'provider' : 'customer';

/** What the provider gets once the order is completed. */
export const earningsOf = (order: Order): Paise =>
  providerShare(order.fareEstimate);
