import fc from 'fast-check';
import {canMove, isOpen} from '@domain/orders/lifecycle';
import {ENDED_STATUSES, OPEN_STATUSES, SERVICES} from '@domain/orders/order';

const attempts = fc.array(
  fc.tuple(
    fc.constantFrom(
      ...OPEN_STATUSES,
      ...OPEN_STATUSES,
      ...OPEN_STATUSES,
      ...ENDED_STATUSES,
    ),
    fc.constantFrom('customer', 'provider', 'operator', 'server'),
  ),
  {minLength: 150, maxLength: 200},
);

test('whoever tries whatever, an order is paid before it is served, picked up before it completes, and stays ended', () => {
  let completed = 0;
  fc.assert(
    fc.property(fc.constantFrom(...SERVICES), attempts, (service, moves) => {
      const path = ['awaiting_payment'];
      for (const [to, actor] of moves) {
        const status = path.at(-1);
        if (canMove({service, status}, to, actor)) {
          expect(isOpen(status)).toBe(true);
          expect(
            status === 'in_progress' &&
              to === 'cancelled' &&
              actor !== 'operator',
          ).toBe(false);
          expect(
            actor === 'customer' &&
              status === 'awaiting_payment' &&
              to !== 'cancelled',
          ).toBe(false);
          path.push(to);
        }
      }
      if (path.at(-1) === 'completed') {
        completed++;
        const last =
          service === 'rental'
            ? 'assigned,in_progress'
            : 'assigned,arrived,in_progress';
        expect(path.join()).toMatch(
          new RegExp(
            `^awaiting_payment,searching,(.*searching,)?${last},completed$`,
          ),
        );
      }
    }),
    {seed: 1, numRuns: 1000},
  );
  expect(completed).toBeGreaterThan(10);
});
