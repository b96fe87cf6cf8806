import type {Paise} from '../money';
import type {Order, Size} from '../orders/order';
import type {VehicleClass} from '../providers/vehicle';
import type {FarePart} from './fare';
import type {Route} from './route';

export interface Price {
  /** What this is the price of: a vehicle class, a parcel's size, or the rental car. */
  choice: VehicleClass | Size | 'car';
  /** The fare's parts, then any earlier fees that the order would carry. */
  parts: FarePart[];
  fare: Paise;
  total: Paise;
}

export interface Quote extends Route {
  prices: Price[];
}

/** Which of a quote's prices is this order's. */
export const choiceOf = ({
  size,
  vehicleClass,
}: Partial<Order>): Price['choice'] => size ?? vehicleClass ?? 'car';
