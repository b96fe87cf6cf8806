import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatDay} from '@domain/time';
import {useCramped} from '@/shared/theme/appearance';
import {Text} from '@/shared/ui/Text';
import type {EarningsChart} from '../model/useEarningsChart';

/** Hidden from screen readers, as the rows under it give the same figures. */
export function BarChart({bars, grain, today}: EarningsChart): ReactNode {
  const weekday = useCramped() ? 'dd' : 'ddd';
  const highest = Math.max(1, ...bars.map(bar => bar.amount));
  return (
    <View aria-hidden className="flex-row">
      {bars.map(({first, last, amount}) => {
        const current = first <= today && today <= last;
        const colour = current ? 'bg-action' : 'bg-info';
        return (
          <View key={first} className="flex-1 gap-1.5">
            <View className="mx-1 h-28 justify-end rounded-md bg-inset">
              <View
                className={`min-h-1 rounded-md ${amount > 0 ? colour : 'bg-line'}`}
                style={{height: `${(amount / highest) * 100}%`}}
              />
            </View>
            <Text
              variant="small"
              tone={current ? 'brand' : 'muted'}
              className="text-center">
              {formatDay(first, grain === 'day' ? weekday : 'D MMM')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
