import {compact} from 'es-toolkit';
import type {ComponentProps, ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import type {Point} from '@domain/places/geo';
import {usePosition} from '@/entities/provider/model/position';
import type {MapPin} from '@/shared/ports/map';
import {MapStage} from '@/shared/ui/MapStage';

interface Props extends Omit<ComponentProps<typeof MapStage>, 'frame'> {
  job: Order;
  stop: Point;
}

/** Holds the moving position, so that a new one leaves the panel alone. */
export function JobMap({
  job: {pickup, dropoff},
  stop,
  ...stage
}: Props): ReactNode {
  const fix = usePosition(position => position.fix);
  const leg = compact([fix, stop]);
  const pins = compact<MapPin | null>([
    {...pickup, kind: 'pickup'},
    dropoff && {...dropoff, kind: 'dropoff'},
  ]);
  return (
    <MapStage
      {...stage}
      frame={leg}
      line={leg}
      pins={pins}
      vehicle={fix && {...fix, label: 'You'}}
    />
  );
}
