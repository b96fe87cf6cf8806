import type {ReactNode} from 'react';
import {TIMES} from '@domain/limits';
import {HOUR} from '@domain/time';
import {useOwnersRentals} from '@/entities/car/model/useOwnersRentals';
import {useOnline} from '@/shared/connectivity/connectivity';
import {EmptyState} from '@/shared/ui/EmptyState';
import {NoConnection} from '@/shared/ui/NoConnection';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {RequestCard} from './RequestCard';

export function RequestsScreen(): ReactNode {
  const {requests} = useOwnersRentals();
  const online = useOnline();
  return (
    <Screen scroll={false}>
      <PagedList
        items={requests}
        keyOf={request => request.id}
        renderItem={request => <RequestCard rental={request} />}
        header={
          requests.length > 0 && (
            <Text variant="caption">
              Each renter has paid. A request that you don’t answer in time is
              refunded.
            </Text>
          )
        }
        empty={
          online ? (
            <EmptyState
              icon="inbox-outline"
              title="No request is waiting"
              message={`When someone asks for one of your cars, you have up to ${TIMES.rentalRequest / HOUR} hours to answer here.`}
            />
          ) : (
            <NoConnection />
          )
        }
      />
    </Screen>
  );
}
