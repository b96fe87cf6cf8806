import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {counted} from '@domain/words';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useTodaysEarnings} from '../model/useTodaysEarnings';

export function TodayCard(): ReactNode {
  const navigation = useNavigation();
  const {data: earned, status} = useTodaysEarnings();
  const waiting =
    status === 'loading' ? 'Adding up…' : 'Shows when you are connected';

  return (
    <Card
      variant="summary"
      className="flex-row items-center"
      onPress={() => navigation.navigate('Main', {screen: 'Earnings'})}>
      <View className="flex-1 gap-1">
        <Text variant="section">Today’s earnings</Text>
        <Text variant="hero" tone={earned ? 'ink' : 'muted'}>
          {earned ? formatRupees(earned.today.amount) : '₹ –'}
        </Text>
        <Text variant="caption">
          {earned
            ? `${counted(earned.today.jobs, 'job')} · ${formatRupees(earned.week.amount)} this week`
            : waiting}
        </Text>
      </View>
      <Icon name="chevron-right" tone="outline" />
    </Card>
  );
}
