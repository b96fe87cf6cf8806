import {useNavigation} from '@react-navigation/native';
import {DAY} from '@domain/time';
import {
  useCheapestCar,
  type PricedCar,
} from '@/entities/car/model/useCheapestCar';
import {
  useRentalSearch,
  type OutstationDraft,
} from '@/entities/order/model/drafts';
import {usePlaceList} from '@/entities/place/model/placeList';

interface SelfDrive extends PricedCar {
  town: string;
  open: () => void;
}

/** The cheapest rental car in the trip's first city. One way is set against a single day. */
export function useSelfDrive({
  pickup,
  scheduledAt,
  roundTrip,
  returnAt,
}: OutstationDraft): SelfDrive | null {
  const navigation = useNavigation();
  const places = usePlaceList();
  const town = pickup && places?.nearestTown(pickup);
  const search =
    town && scheduledAt
      ? {
          city: town.label,
          scheduledAt,
          returnAt: roundTrip && returnAt ? returnAt : scheduledAt + DAY,
        }
      : null;
  const cheapest = useCheapestCar(search);

  if (!cheapest || !town) {
    return null;
  }
  return {
    ...cheapest,
    town: town.name,
    open() {
      useRentalSearch.setState({...search});
      navigation.navigate('CarDetail', {carId: cheapest.car.id});
    },
  };
}
