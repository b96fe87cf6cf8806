import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {counted} from '@domain/words';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import type {OwnerHome} from '../model/useOwnerHome';

function fleetLine(cars: OwnerHome['cars']): string {
  if (!cars) {
    return 'Your cars';
  }
  const listed = cars.filter(car => car.listed).length;
  if (listed === 0) {
    return 'No car is listed';
  }
  const all = `${counted(cars.length, 'car')} listed`;
  return listed === cars.length ? all : `${listed} of ${all}`;
}

export function FleetSummary({
  booked,
  today,
  later,
  cars,
  onSeeCars,
}: OwnerHome & {onSeeCars: () => void}): ReactNode {
  const rentals = today.length + later.length;
  return (
    <Card variant="summary" className="gap-2 pb-2">
      <View className="gap-0.5 pb-1">
        <Text variant="section">Booked to earn</Text>
        <Text variant="hero">{formatRupees(booked)}</Text>
        <Text variant="caption">
          {rentals > 0
            ? `From ${counted(rentals, 'approved rental')}`
            : 'Rentals that you approve add up here.'}
        </Text>
      </View>
      <Divider />
      <Row icon="car-side" title={fleetLine(cars)} onPress={onSeeCars} />
    </Card>
  );
}
