import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {counted} from '@domain/words';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import type {OwnerHome} from '../model/useOwnerHome';

export function FleetSummary({
  booked,
  today,
  later,
  cars,
  onPress,
}: OwnerHome & {onPress: () => void}): ReactNode {
  const listed = cars?.filter(car => car.listed);
  return (
    <Card variant="summary" onPress={onPress} className="flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Text variant="section">Booked to earn</Text>
        <Text variant="hero">{formatRupees(booked)}</Text>
        <Text variant="caption">
          {counted(today.length + later.length, 'rental')}
          {listed && ` · ${counted(listed.length, 'car')} listed`}
        </Text>
      </View>
      <Icon name="chevron-right" tone="outline" />
    </Card>
  );
}
