import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useMayList} from '../model/useMayList';

/** What an owner with no car sees. */
export function FirstCar(): ReactNode {
  const {navigate} = useNavigation();
  const add = {
    label: 'Add a car',
    onPress: () => navigate('CarEditor', {first: true}),
  };
  return (
    <EmptyState
      picture={<ServiceArt service="rental" width={168} />}
      title="Let an idle car earn"
      message="You set the price and the dates, approve each renter, and keep 80% of the rent."
      action={useMayList() ? add : undefined}
    />
  );
}
