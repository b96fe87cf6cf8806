import {DAY, dayOf, HOUR, MINUTE} from '@domain/time';
import {tap} from '../platform';

async function request(
  day,
  dice,
  person,
  {id: orderId, scheduledAt, returnAt},
) {
  const act = (name, more = {}) => tap(day, person, name, {orderId, ...more});
  const isIn = status => day.copy.get('orders', orderId).status === status;
  // Owners answer on the quarter of an hour, so overlapping requests are approved at once.
  await day.sleep(
    dice.chance(0.1)
      ? 13 * HOUR
      : 15 * MINUTE - (day.world.now % (15 * MINUTE)),
  );
  if (dice.chance(0.15)) {
    day.begin(() =>
      tap(day, person, 'saveCar', {
        ...person.car,
        blockedDates: [dayOf(returnAt)],
        dailyRate: dice.whole(900_00, 4000_00),
      }),
    );
  }
  await act(dice.chance(0.1) ? 'declineRental' : 'approveRental');

  await day.sleep(Math.max(1, scheduledAt - day.world.now));
  if (!isIn('assigned') || dice.chance(0.1)) {
    return dice.chance(0.5) && act('declineRental');
  }
  const seen = {
    odometerKm: 100,
    fuelPercent: 50,
    photoKeys: [await person.upload('order', orderId)],
  };
  await act('inspectCar', {...seen, stage: 'handover'});
  await day.sleep(returnAt - day.world.now + dice.between(-1, 1.5) * HOUR);
  await act('inspectCar', {...seen, stage: 'return'});
}

export async function lend(day, person) {
  const answered = new Set();
  const unanswered = () =>
    day.copy
      .all('orders')
      .find(
        order => order.providerId === person.uid && !answered.has(order.id),
      );
  while (day.world.now < day.shiftsEndAt + DAY) {
    const order = await day.until(unanswered, DAY);
    if (order) {
      answered.add(order.id);
      day.begin(() =>
        request(day, day.dice.of(`owner of ${order.id}`), person, order),
      );
    }
  }
}
