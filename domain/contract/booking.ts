import * as yup from 'yup';
import {parseName} from '../input/name';
import {parsePhone} from '../input/phone';
import {LIMITS, TEXT_LIMITS, TIMES} from '../limits';
import {
  DELIVERY_PREFS,
  ITEM_TYPES,
  SERVICES,
  SIZES,
  type Service,
} from '../orders/order';
import {startProblem} from '../orders/scheduling';
import {metresBetween} from '../places/geo';
import {
  CLASS_NAMES,
  CLASS_SEATS,
  OUTSTATION_CLASSES,
  VEHICLE_CLASSES,
} from '../providers/vehicle';
import {DAY} from '../time';
import {
  choice,
  flag,
  id,
  instant,
  place,
  point,
  text,
  typed,
  type SchemaContext,
} from './fields';

const isPoint = (value: unknown): value is yup.InferType<typeof point> =>
  point.required().isValidSync(value, {strict: true});

const ends = {
  pickup: place.required('Choose where to pick up.'),
  dropoff: place
    .required('Choose where to drop off.')
    .test(
      'apart',
      `The drop-off must be more than ${LIMITS.shortestTripMetres} m from the pick-up.`,
      (dropoff, {parent: {pickup}}) =>
        !isPoint(pickup) ||
        !isPoint(dropoff) ||
        metresBetween(pickup, dropoff) > LIMITS.shortestTripMetres,
    ),
};

const start = (service: Service): typeof instant =>
  instant.test({
    name: 'bookable',
    skipAbsent: true,
    test(at, {options, createError}) {
      const message = startProblem(
        service,
        at,
        (options.context as SchemaContext).now(),
      );
      return message === null || createError({message});
    },
  });

const end = (longest: number): typeof instant =>
  instant.test({
    name: 'afterStart',
    skipAbsent: true,
    test(at, {parent: {scheduledAt}, createError}) {
      if (typeof scheduledAt !== 'number') {
        return true;
      }
      if (at <= scheduledAt) {
        return createError({message: 'The return must be after the start.'});
      }
      return (
        at - scheduledAt <= longest ||
        createError({
          message: `Return within ${longest / DAY} days of the start.`,
        })
      );
    },
  });

/** What a price depends on. */
export const TRIPS = {
  courier: yup.object({service: choice(['courier']), ...ends}),
  taxi: yup.object({service: choice(['taxi']), ...ends}),
  outstation: yup.object({
    service: choice(['outstation']),
    ...ends,
    scheduledAt: start('outstation'),
    roundTrip: flag,
    returnAt: end(TIMES.furthestAhead)
      .nullable()
      .default(null)
      .when('roundTrip', ([roundTrip], schema) =>
        roundTrip
          ? schema.required('Choose when you return.')
          : schema.transform(() => null),
      ),
  }),
  rental: yup.object({
    service: choice(['rental']),
    carId: id,
    scheduledAt: start('rental'),
    returnAt: end(LIMITS.rentalDays * DAY),
  }),
};

const extras = {notes: text(TEXT_LIMITS.notes), wantsPin: flag};

/** Each service's whole form. */
export const BOOKINGS = {
  courier: TRIPS.courier.shape({
    ...extras,
    itemType: choice(ITEM_TYPES),
    size: choice(SIZES),
    scheduledAt: start('courier').nullable().default(null),
    deliveryPref: choice(DELIVERY_PREFS),
    recipient: yup
      .object({name: typed(parseName), phone: typed(parsePhone)})
      .required(),
  }),
  taxi: TRIPS.taxi.shape({
    ...extras,
    vehicleClass: choice(VEHICLE_CLASSES, 'Choose a vehicle.'),
  }),
  outstation: TRIPS.outstation.shape({
    ...extras,
    vehicleClass: choice(
      OUTSTATION_CLASSES,
      'Choose a mini, a sedan or an SUV.',
    ),
    passengers: yup
      .number()
      .integer()
      .required()
      .min(1, 'There must be at least 1 passenger.')
      .test((passengers, {parent, createError}) => {
        const chosen = OUTSTATION_CLASSES.find(
          known => known === parent.vehicleClass,
        );
        return (
          !chosen ||
          passengers <= CLASS_SEATS[chosen] ||
          createError({
            message: `The ${CLASS_NAMES[chosen]} seats ${CLASS_SEATS[chosen]} passengers at most.`,
          })
        );
      }),
  }),
  rental: TRIPS.rental,
};

export type Trip<Of extends Service = Service> = yup.InferType<
  (typeof TRIPS)[Of]
>;
export type Booking<Of extends Service = Service> = yup.InferType<
  (typeof BOOKINGS)[Of]
>;

const unknownService = yup
  .object({service: choice(SERVICES, 'Choose a service.')})
  .required();

function byService<Value>(
  schemas: Record<Service, yup.AnyObjectSchema>,
): yup.Lazy<Value> {
  return yup.lazy((given: {service?: unknown} | null | undefined) => {
    const service = SERVICES.find(known => known === given?.service);
    return service ? schemas[service] : unknownService;
  });
}

export const trip = byService<Trip>(TRIPS);
export const booking = byService<Booking>(BOOKINGS);
