import type {ReactNode} from 'react';
import {View} from 'react-native';
import {daysCharged, type RentalPeriod} from '@domain/rentals/period';
import {dayOf, formatDay, formatTime, type Instant} from '@domain/time';
import {counted} from '@domain/words';
import {useCramped} from '@/shared/theme/appearance';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const spoken = (at: Instant): string =>
  `${formatDay(dayOf(at))}, ${formatTime(at)}`;

/** "Tue, 1 Jun, 10:00 am to Thu, 3 Jun, 10:00 am, 2 days". */
export const spokenPeriod = (period: RentalPeriod): string =>
  `${spoken(period.scheduledAt)} to ${spoken(period.returnAt)}, ${counted(daysCharged(period), 'day')}`;

interface EndProps {
  name: string;
  at: Instant;
  align: 'text-left' | 'text-right';
}

function End({name, at, align}: EndProps): ReactNode {
  const pattern = useCramped() ? 'D MMM' : 'ddd, D\u00A0MMM';
  return (
    <View className="flex-1">
      <Text variant="small" tone="muted" className={align}>
        {name}
      </Text>
      <Text variant="strong" className={align}>
        {formatDay(dayOf(at), pattern)}
      </Text>
      <Text variant="caption" className={align}>
        {formatTime(at)}
      </Text>
    </View>
  );
}

export function PeriodSummary({period}: {period: RentalPeriod}): ReactNode {
  return (
    <View className="w-full flex-row gap-1">
      <End name="Pick-up" at={period.scheduledAt} align="text-left" />
      <View className="justify-center">
        <Icon name="arrow-right" size={20} />
      </View>
      <End name="Return" at={period.returnAt} align="text-right" />
      <Text
        variant="small"
        tone="info"
        className="absolute w-full text-center font-bold">
        {counted(daysCharged(period), 'day')}
      </Text>
    </View>
  );
}
