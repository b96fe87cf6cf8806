import {useNavigation} from '@react-navigation/native';
import {identity, isEqual, mapValues, noop, pick} from 'es-toolkit';
import {useRef, useState, type ComponentProps, type RefObject} from 'react';
import type {Path, PathValue} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import type {AnyObjectSchema} from 'yup';
import {
  BOOKINGS,
  TRIPS,
  type Booking,
  type Trip,
} from '@domain/contract/booking';
import type {Price} from '@domain/fares/quote';
import {SECOND, type Instant} from '@domain/time';
import {savePreferences} from '@/entities/account/api/preferences';
import {useUser} from '@/entities/account/model/account';
import type {TripDraft} from '@/entities/order/model/drafts';
import type {NextStep} from '@/entities/order/model/nextStep';
import {placeDraft} from '@/entities/order/model/placeDraft';
import {useQuote, type Quoting} from '@/entities/order/model/useQuote';
import {rememberPlaces} from '@/entities/place/model/recentPlaces';
import {END_NAMES, type End} from '@/entities/place/ui/ends';
import type {RouteFields} from '@/entities/place/ui/RouteFields';
import {isRefusal} from '@/shared/actions/failure';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useNow} from '@/shared/clock/useNow';
import type {KeptStore} from '@/shared/storage/keptStore';
import {priceOf} from './prices';
import {problemsIn} from './problemsIn';
import {rememberRecipient} from './recentRecipients';
import {useNextStep} from './useNextStep';
import {usePickupHere} from './usePickupHere';

interface Options<Draft> {
  useDraft: KeptStore<Draft>;
  /** Stand in for what the customer has not chosen. They are never kept, so they can't go stale. */
  defaults: Partial<Draft>;
  choiceOf: (values: Draft) => Price['choice'] | null;
  /** What to ask the price of, where that can be told before the form is complete. */
  toPrice?: (values: Draft, now: Instant) => Draft;
  labels?: Record<End, string>;
}

export interface BookingForm<Draft extends TripDraft> {
  values: Draft;
  now: Instant;
  /** For the fields that are typed in. */
  control: SchemaForm<Draft, Booking>['form']['control'];
  /** For the fields that are picked, which are checked as soon as they are. */
  change: (changes: Partial<Draft>) => void;
  errorOf: (name: keyof Draft & string) => string | undefined;
  route: ComponentProps<typeof RouteFields>;
  pin: {value: boolean; onChange: (wanted: boolean) => void};
  quoting: Quoting;
  /** Of the chosen size or vehicle. */
  price: Price | undefined;
  step: NextStep;
  scrollRef: RefObject<ScrollView | null>;
}

/** What the courier, taxi and outstation forms share: from a kept draft to an order to pay. */
export function useBookingForm<Draft extends TripDraft>({
  useDraft,
  defaults,
  choiceOf,
  toPrice = identity,
  labels = END_NAMES,
}: Options<Draft>): BookingForm<Draft> {
  const navigation = useNavigation();
  const now = useNow(5 * SECOND);
  const scrollRef = useRef<ScrollView>(null);
  const [tried, setTried] = useState(false);

  const here = usePickupHere(useDraft(({dropoff}) => dropoff));
  const standIns: Partial<Draft> = {
    ...defaults,
    pickup: here,
    wantsPin: useUser()?.wantsPin,
  };
  const filled = (draft: Draft): Draft =>
    mapValues(draft, (value, name) => value ?? standIns[name] ?? null) as Draft;
  const values = filled(useDraft());
  const schema = BOOKINGS[values.service] as AnyObjectSchema;

  const problems = problemsIn(schema, values, now);
  const priced = Object.keys(TRIPS[values.service].fields) as (keyof Draft &
    string)[];
  const trip = toPrice(values, now);
  const faults = trip === values ? problems : problemsIn(schema, trip, now);
  const isTrip = priced.every(name => !faults[name]);
  const quoting = useQuote(isTrip ? (pick(trip, priced) as Trip) : null);
  const price = priceOf(quoting, choiceOf(values));

  async function place(booking: Booking<Draft['service']>): Promise<void> {
    const orderId = await placeDraft(booking, price?.total ?? 0).catch(
      (thrown: unknown) => {
        if (isRefusal(thrown, 'price_changed')) {
          quoting.retry();
        }
        throw thrown;
      },
    );
    rememberPlaces([booking.dropoff, booking.pickup]);
    if (booking.service === 'courier') {
      rememberRecipient(booking.recipient);
    }
    navigation.navigate('Payment', {orderId});
  }

  const {form, submit, busy, error, failure} = useSchemaForm({
    schema: schema.transform(filled),
    draft: useDraft,
    onSubmit: place,
  });

  function change(changes: object): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(
        name as Path<Draft>,
        value as PathValue<Draft, Path<Draft>>,
        {shouldValidate: true},
      );
    }
  }

  function errorOf(name: keyof Draft & string): string | undefined {
    const refusal = [failure, quoting.refusal]
      .filter(thrown => isRefusal(thrown))
      .find(({field}) => field === name);
    const isDue = tried || values[name] !== null;
    return (isDue ? problems[name] : undefined) ?? refusal?.message;
  }

  async function confirm(): Promise<void> {
    setTried(true);
    if (price) {
      submit();
    } else {
      // What keeps a trip from having a price is at the top of every form.
      scrollRef.current?.scrollTo({y: 0});
      await form.trigger();
    }
  }

  const step = useNextStep({
    values,
    labels,
    now,
    quoting,
    change,
    confirm,
    busy,
    error,
  });

  return {
    values,
    now,
    control: form.control,
    change,
    errorOf,
    quoting,
    price,
    step,
    scrollRef,
    route: {
      pickup: values.pickup,
      dropoff: values.dropoff,
      labels,
      startsHere: here !== null && isEqual(values.pickup, here),
      errors: {pickup: errorOf('pickup'), dropoff: errorOf('dropoff')},
      onChange: change,
    },
    pin: {
      value: values.wantsPin === true,
      onChange(wantsPin) {
        change({wantsPin});
        // This booking has the choice even if the profile can't be reached.
        savePreferences({wantsPin}).catch(noop);
      },
    },
  };
}
