import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PeriodField} from '@/entities/car/ui/PeriodField';
import {CityField} from '@/entities/place/ui/CityField';
import {listProps} from '@/shared/firebase/usePages';
import type {ScreenProps} from '@/shared/navigation/routes';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useBrowse} from '../model/useBrowse';
import {CarCard} from './CarCard';
import {FilterBar} from './FilterBar';
import {NoCars} from './NoCars';

export function RentalBrowseScreen({
  navigation,
}: ScreenProps<'RentalBrowse'>): ReactNode {
  const browse = useBrowse();
  const {city, wanted, filters, change, cars} = browse;
  return (
    <Screen scroll={false}>
      <PagedList
        {...(cars ? listProps(cars) : {items: []})}
        keyOf={car => car.id}
        renderItem={car => (
          <CarCard
            car={car}
            period={wanted.period}
            onPress={() => navigation.navigate('CarDetail', {carId: car.id})}
          />
        )}
        header={
          <View className="-mb-2 gap-2">
            <CityField
              label="Pick-up city"
              hideLabel
              value={city}
              onChange={label => change({city: label})}
            />
            <PeriodField {...wanted} />
            <FilterBar filters={filters} onChange={change} />
          </View>
        }
        empty={<NoCars {...browse} />}
      />
    </Screen>
  );
}
