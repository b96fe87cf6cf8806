import type {ReactNode} from 'react';
import {nextStop} from '@domain/orders/eta';
import {awaitsPickup} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {Notice} from '@/shared/ui/Notice';
import {headlineOf} from '../model/headline';
import {useSilence} from '../model/useSilence';
import {Eta} from './Eta';
import {Headline} from './Headline';

/** All of the panel that a ping, or the lack of one, changes. */
export function TripHeadline({order}: {order: Order}): ReactNode {
  const {note, letDown, searchAgain} = useSilence(order);
  const stop = `${awaitsPickup(order) ? 'Pick-up at' : 'To'} ${nextStop(order).label}`;
  return (
    <>
      <Headline title={headlineOf(order)} detail={stop} warning={note}>
        <Eta order={order} stale={!!note} />
      </Headline>
      {letDown && (
        <Notice
          tone="warning"
          message={`We haven’t heard from your ${PROVIDER_NOUNS[order.kind]} for over 10 minutes. You can wait, cancel free, or search for someone else.`}
          action={{label: 'Search again', onPress: searchAgain}}
        />
      )}
    </>
  );
}
