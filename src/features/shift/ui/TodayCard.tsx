import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {earnedIn} from '@domain/ledger/earnings';
import {formatRupees} from '@domain/money';
import {dayOf, MINUTE, weekOf} from '@domain/time';
import {counted} from '@domain/words';
import {useEarnings} from '@/entities/provider/model/useEarnings';
import {useNow} from '@/shared/clock/useNow';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

export function TodayCard(): ReactNode {
  const navigation = useNavigation();
  const day = dayOf(useNow(MINUTE));
  const week = {first: weekOf(day), last: day};
  const {data, status} = useEarnings(week);
  const today = data && earnedIn(data, {first: day, last: day});
  const waiting =
    status === 'loading' ? 'Adding up…' : 'Shows when you are connected';

  return (
    <Card
      variant="summary"
      className="flex-row items-center"
      onPress={() => navigation.navigate('Main', {screen: 'Earnings'})}>
      <View className="flex-1 gap-1">
        <Text variant="section">Today’s earnings</Text>
        <Text variant="hero" tone={today ? 'ink' : 'muted'}>
          {today ? formatRupees(today.amount) : '₹ –'}
        </Text>
        <Text variant="caption">
          {today
            ? `${counted(today.jobs, 'job')} · ${formatRupees(earnedIn(data, week).amount)} this week`
            : waiting}
        </Text>
      </View>
      <Icon name="chevron-right" tone="outline" />
    </Card>
  );
}
