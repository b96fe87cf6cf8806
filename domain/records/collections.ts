import type {Rating} from '../accounts/rating';
import type {User} from '../accounts/user';
import type {
  Balance,
  Due,
  Payment,
  Payout,
  WeekEarnings,
} from '../ledger/ledger';
import type {OperatorAction, OperatorTask} from '../operator/desk';
import type {Message} from '../orders/message';
import type {Offer} from '../orders/offer';
import type {Order, OrderContacts, OrderPin} from '../orders/order';
import type {LocationPing} from '../orders/ping';
import type {Report} from '../orders/report';
import type {Photo} from '../photo';
import type {SavedPlace} from '../places/place';
import type {Availability} from '../providers/hours';
import type {ProviderProfile, ProviderVehicle} from '../providers/provider';
import type {CarDetails, RentalCar} from '../rentals/car';
import type {Instant} from '../time';

/** Every collection in the database, and what its documents hold. */
export interface Collections {
  users: User;
  savedPlaces: SavedPlace;
  providerProfiles: ProviderProfile;
  providerVehicles: ProviderVehicle;
  availability: Availability;
  rentalCars: RentalCar;
  carDetails: CarDetails;
  orders: Order;
  orderContacts: OrderContacts;
  orderPins: OrderPin;
  offers: Offer;
  locationPings: LocationPing;
  messages: Message;
  ratings: Rating;
  reports: Report;
  photos: Photo;
  thumbnails: Photo;
  payments: Payment;
  payouts: Payout;
  dues: Due;
  balances: Balance;
  earnings: WeekEarnings;
  /** `rates`, which the operator edits, and `lastGoodRates`. */
  config: {id: string; [field: string]: unknown};
  operatorQueue: OperatorTask;
  operatorActions: OperatorAction;
  signInCodes: {
    id: string;
    hash: string;
    guessesLeft: number;
    purgeAt: Instant;
  };
  /** When someone last did a thing whose pace is limited. */
  paces: {id: string; times: Instant[]; purgeAt: Instant};
}

export type CollectionName = keyof Collections;
