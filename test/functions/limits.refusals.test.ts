import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {PACES} from '@domain/limits';
import {assignedTrip, place, taxi} from '../support/bookings';
import {CENTRE, customer, owner} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

test(
  'each pace allows its last call, refuses the next, and frees up in time',
  inWorld(async world => {
    const [{rider, orderId}, lender] = await Promise.all([
      assignedTrip(world),
      owner(world),
    ]);
    const acts = {
      orders: [rider, () => place(rider, taxi())],
      nearby: [rider, () => rider.call('findNearby', CENTRE)],
      messages: [
        rider,
        () =>
          rider.call('sendMessage', {
            orderId,
            messageId: randomUUID(),
            text: 'Hi',
          }),
      ],
      photos: [rider, () => rider.upload('id')],
      reports: [
        rider,
        () =>
          rider.call('reportProblem', {
            orderId,
            reportId: randomUUID(),
            text: 'Late',
          }),
      ],
      listings: [lender, () => lender.call('saveCar', lender.car)],
      applications: [
        lender,
        () => lender.call('applyAsProvider', lender.application),
      ],
    };
    for (const [act, [{uid}, attempt]] of Object.entries(acts)) {
      const {most, per, excess} = PACES[act];
      await world.write(`paces/${uid}_${act}`, {
        times: range(most - 1).map(() => world.now),
      });
      await attempt();
      expect(await refusalOf(attempt())).toContain(
        `too_many: ${excess} Try again in`,
      );
      world.now += per;
      await attempt();
    }
  }),
);

test(
  'one address gets 300 codes an hour',
  inWorld(async world => {
    const request = (n, address) =>
      world.call('', 'requestCode', {phone: `987650000${n}`}, address);
    await request(0, 'a carrier');
    const {id} = (await world.list('paces')).find(pace =>
      pace.id.endsWith('codesFromAddress'),
    );
    await world.write(`paces/${id}`, {times: range(300).map(() => world.now)});
    expect(await refusalOf(request(1, 'a carrier'))).toMatch(
      /from this network/,
    );
    await expect(request(1, 'another')).resolves.toHaveProperty('resendAt');
  }),
);

test(
  'of 21 orders placed at once, 20 stand',
  inWorld(async world => {
    const rider = await customer(world);
    const results = await Promise.allSettled(
      range(21).map(() => place(rider, taxi())),
    );
    expect(results.flatMap(result => result.reason?.message ?? [])).toEqual([
      expect.stringMatching(/20 active orders/),
    ]);
  }),
);

test(
  'an owner lists 20 cars, each with 6 photos at most',
  inWorld(async world => {
    const lender = await owner(world);
    const save = more => lender.call('saveCar', {...lender.car, ...more});
    expect(
      await refusalOf(save({photoKeys: range(7).map(() => randomUUID())})),
    ).toMatch(/up to 6 photos/);
    await Promise.all(
      range(19).map(n =>
        world.write(`carDetails/${n}`, {
          ownerId: lender.uid,
          plate: `KA02AB${n}`,
        }),
      ),
    );
    await save({dailyRate: 900_00});
    expect(
      await refusalOf(save({carId: randomUUID(), plate: 'KA03AB1234'})),
    ).toMatch(/up to 20 cars/);
  }),
);

test(
  'each side sends 100 messages on an order',
  inWorld(async world => {
    const {rider, orderId} = await assignedTrip(world);
    await world.write(`orders/${orderId}`, {messages: {customer: 100}});
    expect(
      await refusalOf(
        rider.call('sendMessage', {
          orderId,
          messageId: randomUUID(),
          text: 'Hi',
        }),
      ),
    ).toMatch(/100 messages/);
  }),
);
