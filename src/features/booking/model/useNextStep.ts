import {useNavigation} from '@react-navigation/native';
import {
  timesAfterLapse,
  type LaterTimes,
  type Times,
} from '@domain/orders/lapsedSlot';
import type {Instant} from '@domain/time';
import type {TripDraft} from '@/entities/order/model/drafts';
import {offerNextSlot, type NextStep} from '@/entities/order/model/nextStep';
import type {Quoting} from '@/entities/order/model/useQuote';
import {usePlacePicker} from '@/entities/place/model/placePicker';
import type {End} from '@/entities/place/ui/ends';
import {useOnline} from '@/shared/connectivity/connectivity';
import {usePlacedOrder} from './usePlacedOrder';

/** The drop-off is asked for first, as the phone's position may yet fill the pick-up. */
const ENDS: End[] = ['dropoff', 'pickup'];

interface Progress {
  values: TripDraft & Times;
  labels: Record<End, string>;
  now: Instant;
  quoting: Quoting;
  change: (changes: LaterTimes | Partial<Pick<TripDraft, End>>) => void;
  confirm: () => unknown;
  busy: boolean;
  error: string | null;
}

/** Confirm, unless something stands in its way. */
export function useNextStep({
  values,
  labels,
  now,
  quoting,
  change,
  confirm,
  busy,
  error,
}: Progress): NextStep {
  const navigation = useNavigation();
  const online = useOnline();
  const placed = usePlacedOrder(values.service);
  const pick = usePlacePicker();
  const missing = ENDS.find(end => !values[end]);
  const later = timesAfterLapse(values, now);

  // Confirming now would book the trip twice if that payment went through.
  if (placed?.paymentState === 'charging') {
    return {
      notice: {
        tone: 'warning',
        message: 'Your payment for this booking may still go through.',
      },
      label: 'See payment',
      onPress: () => navigation.navigate('Payment', {orderId: placed.id}),
    };
  }
  if (missing) {
    const title = labels[missing];
    const near = values.pickup ?? values.dropoff;
    return {
      label: `Choose ${title.toLowerCase()}`,
      onPress: () => pick({title, near}, place => change({[missing]: place})),
    };
  }
  if (later) {
    return offerNextSlot(later, now, () => change(later));
  }
  if (quoting.status === 'failed') {
    return {
      notice: {tone: 'danger', message: 'The fare didn’t load.'},
      label: 'Retry',
      onPress: quoting.retry,
    };
  }
  const {refusal} = quoting;
  const message = error ?? (refusal?.field ? null : refusal?.message);
  return {
    notice: message ? {tone: 'danger', message} : undefined,
    label: 'Confirm',
    onPress: confirm,
    busy: busy || quoting.status === 'loading',
    disabled: !online,
  };
}
