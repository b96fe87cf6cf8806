import type {Order} from '@domain/orders/order';
import {nextSlot, startProblem} from '@domain/orders/scheduling';
import {OUTSTATION_CLASSES} from '@domain/providers/vehicle';
import type {Instant} from '@domain/time';
import {serverNow} from '@/shared/clock/serverClock';
import {readDoc} from '@/shared/firebase/listen';
import {
  useCourierDraft,
  useOutstationDraft,
  useRentalSearch,
  useTaxiDraft,
} from './drafts';

/** The same times if they can still be booked, or else as long a stay from the next slot. */
function timesAgain({service, scheduledAt, returnAt}: Order): {
  scheduledAt: Instant;
  returnAt: Instant | null;
} {
  const now = serverNow();
  const before = scheduledAt ?? 0;
  const start = startProblem(service, before, now)
    ? nextSlot(service, now)
    : before;
  return {scheduledAt: start, returnAt: returnAt && returnAt + start - before};
}

/** Fills a service's draft from a past order, and names the screen that shows it. */
export async function draftFromOrder(
  order: Order,
): Promise<'Courier' | 'Taxi' | 'Outstation' | 'RentalBrowse'> {
  if (order.service === 'rental') {
    useRentalSearch.setState({
      ...useRentalSearch.getInitialState(),
      ...timesAgain(order),
      city: order.pickup.label,
    });
    return 'RentalBrowse';
  }
  const contacts = await readDoc('orderContacts', order.id);
  const trip = {
    pickup: {...order.pickup, address: contacts?.pickupAddress ?? ''},
    dropoff: order.dropoff && {
      ...order.dropoff,
      address: contacts?.dropoffAddress ?? '',
    },
    notes: order.notes,
    wantsPin: order.pin !== null,
  };
  switch (order.service) {
    case 'courier': {
      const blank = useCourierDraft.getInitialState();
      useCourierDraft.setState({
        ...trip,
        scheduledAt: null,
        itemType: order.itemType ?? blank.itemType,
        size: order.size ?? blank.size,
        deliveryPref: order.deliveryPref,
        recipient: contacts?.recipient ?? blank.recipient,
      });
      return 'Courier';
    }
    case 'taxi':
      useTaxiDraft.setState({...trip, vehicleClass: order.vehicleClass});
      return 'Taxi';
    case 'outstation':
      useOutstationDraft.setState({
        ...trip,
        ...timesAgain(order),
        vehicleClass:
          OUTSTATION_CLASSES.find(known => known === order.vehicleClass) ??
          null,
        roundTrip: order.returnAt !== null,
        passengers: order.passengers ?? 1,
      });
      return 'Outstation';
  }
}
