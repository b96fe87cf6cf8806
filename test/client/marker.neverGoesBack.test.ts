import fc from 'fast-check';
import {keepIfNewer, useKeptPings} from '@/entities/order/model/latestPing';

test('in whatever order pings arrive, the marker is at the newest so far', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), {minLength: 2}), times => {
      useKeptPings.setState({}, true);
      times.forEach((at, n) => {
        keepIfNewer({orderId: 'order', providerId: 'driver', at});
        expect(useKeptPings.getState().order.at).toBe(
          Math.max(...times.slice(0, n + 1)),
        );
      });
    }),
    {seed: 1},
  );
});
