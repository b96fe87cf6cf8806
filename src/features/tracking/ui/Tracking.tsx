import type {ComponentProps, ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {isUnderWay} from '@/entities/order/model/stages';
import {MapStage} from '@/shared/ui/MapStage';
import {useTripMap} from '../model/useTripMap';
import {Safety} from './Safety';
import {SearchPanel} from './SearchPanel';
import {TripFooter} from './TripFooter';
import {TripPanel} from './TripPanel';

type StageProps = Omit<ComponentProps<typeof MapStage>, 'frame'>;

/** The panel is handed in ready-made, so a ping draws the map again and not the panel. */
function TripMap({order, ...parts}: StageProps & {order: Order}): ReactNode {
  return <MapStage {...useTripMap(order)} {...parts} />;
}

export function Tracking({order}: {order: Order}): ReactNode {
  const taken = isUnderWay(order);
  return (
    <TripMap
      order={order}
      controls={taken && <Safety order={order} />}
      footer={<TripFooter order={order} />}>
      {taken ? <TripPanel order={order} /> : <SearchPanel order={order} />}
    </TripMap>
  );
}
