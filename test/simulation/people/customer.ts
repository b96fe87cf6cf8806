import {Refusal} from '@domain/contract/refusal';
import {DAY, HOUR, MINUTE, SECOND} from '@domain/time';
import {tap} from '../platform';

const RECIPIENT = {name: 'Kiran Shah', phone: '9988776655'};

function bookingOf(day, dice, {service, ends}) {
  const later = Math.round(day.world.now + dice.between(31, 42) * MINUTE);
  const back = Math.round(later + dice.between(0.2, 2) * DAY);
  const common = {service, ...ends, wantsPin: dice.chance(0.15)};
  switch (service) {
    case 'courier':
      return {
        ...common,
        itemType: 'parcel',
        size: dice.any(['S', 'M', 'L']),
        recipient: RECIPIENT,
        deliveryPref: dice.any(['hand_over', 'leave_at_door']),
        scheduledAt: dice.chance(0.2) ? later : null,
      };
    case 'taxi':
      return {
        ...common,
        vehicleClass: dice.any(['bike', 'mini', 'mini', 'sedan']),
      };
    case 'outstation':
      return {
        ...common,
        vehicleClass: dice.any(['mini', 'sedan']),
        passengers: 2,
        scheduledAt: later,
        roundTrip: dice.chance(0.5),
        returnAt: back,
      };
    default: {
      const ahead = dice.whole(0, 4) * DAY;
      return {
        service,
        carId: dice.any(day.carIds),
        scheduledAt: later + ahead,
        returnAt: back + ahead,
      };
    }
  }
}

async function place(day, person, orderId, booking) {
  for (;;) {
    const quote = await tap(day, person, 'quote', {trip: booking, orderId});
    const total = quote.prices?.find(
      ({choice}) => choice === (booking.size ?? booking.vehicleClass ?? 'car'),
    ).total;
    const reply = total
      ? await tap(day, person, 'placeOrder', {orderId, booking, total})
      : quote;
    if (reply.reason !== 'price_changed') {
      return reply instanceof Refusal ? reply : {total};
    }
  }
}

async function pay(day, dice, person, {orderId, total, service}) {
  while (!dice.chance(0.04)) {
    const method =
      ['taxi', 'outstation'].includes(service) && dice.chance(0.35)
        ? 'cash'
        : 'online';
    const {outcome} = await tap(day, person, 'payOrder', {
      orderId,
      total,
      method,
    });
    if (outcome === 'confirmed' || !outcome) {
      return;
    }
    await day.sleep(dice.between(0, 40) * SECOND);
  }
}

/** One wish, from its quote to its rating. */
export async function order(day, person, orderId, wish) {
  const dice = day.dice.of(orderId);
  const act = (name, more = {}) => tap(day, person, name, {orderId, ...more});
  const now = () => day.copy.get('orders', orderId);
  const placed = await place(day, person, orderId, bookingOf(day, dice, wish));
  if (placed instanceof Refusal) {
    return day.note('Refused', placed.message, wish.line);
  }

  if (dice.chance(0.2)) {
    day.begin(async () => {
      await day.sleep(
        dice.any([0, 10 * SECOND, MINUTE, 3 * MINUTE, HOUR]) *
          dice.between(0, 2),
      );
      await act('cancelOrder', {fee: placed.total});
    });
  }
  await pay(day, dice, person, {orderId, service: wish.service, ...placed});
  if (
    !(await day.until(() => now()?.open === false, 15 * MINUTE)) &&
    now().status === 'assigned' &&
    wish.service !== 'rental'
  ) {
    await (dice.chance(0.5)
      ? act('searchAgain')
      : act('cancelOrder', {fee: 0}));
  }
  await day.until(() => !now().open, 10 * DAY);

  if (now().status === 'completed' && dice.chance(0.5)) {
    await act('rateOrder', {stars: dice.whole(1, 5)});
  }
  if (dice.chance(0.04)) {
    await act('reportProblem', {
      reportId: `report-${orderId}`,
      text: 'It went badly.',
    });
  }
  if (dice.chance(0.03)) {
    await tap(day, person, 'deleteAccount');
  }
}
