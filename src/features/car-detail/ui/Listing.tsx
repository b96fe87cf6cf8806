import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {carName, type RentalCar} from '@domain/rentals/car';
import {useWantedPeriod} from '@/entities/car/model/wantedPeriod';
import {DailyRate} from '@/entities/car/ui/DailyRate';
import {PeriodField} from '@/entities/car/ui/PeriodField';
import {Avatar} from '@/shared/ui/Avatar';
import {Card} from '@/shared/ui/Card';
import type {Openable} from '@/shared/ui/DateTimeField';
import {Score} from '@/shared/ui/Score';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {Availability} from './Availability';
import {Gallery} from './Gallery';
import {RequestBar} from './RequestBar';
import {Specs} from './Specs';
import {Terms} from './Terms';

export function Listing({car}: {car: RentalCar}): ReactNode {
  const wanted = useWantedPeriod(car);
  const dates = useRef<Openable>(null);
  return (
    <Screen
      footer={
        <RequestBar
          car={car}
          {...wanted}
          onChangeDates={() => dates.current?.open()}
        />
      }>
      <Gallery photoKeys={car.photoKeys} />
      <View className="gap-1">
        <Text role="heading" variant="figure">
          {carName(car)}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text tone="muted" className="shrink">
            {car.year} · {car.city}
          </Text>
          <DailyRate rate={car.dailyRate} />
        </View>
      </View>
      <Specs car={car} />
      <Section title="Your dates">
        <PeriodField
          {...wanted}
          ref={dates}
          car={car}
          hint="Tap to change. Part of a day counts in full."
        />
      </Section>
      <Card className="flex-row items-center">
        <Avatar name={car.owner.name} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {car.owner.name}
          </Text>
          <Score rating={car.owner.rating} of="Owner" />
        </View>
      </Card>
      <Availability car={car} {...wanted} />
      <Terms />
    </Screen>
  );
}
