import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {EarningsChart} from '../model/useEarningsChart';

/** Names the period that is totalled, and leads to another. */
export function PeriodBar({chart}: {chart: EarningsChart}): ReactNode {
  const {title, chosen, isLatest, goBack, setChoosing} = chart;
  return chosen ? (
    <Button
      variant="link"
      icon="calendar-range"
      label={title}
      aria-label={`${title}, change dates`}
      className="-m-3"
      onPress={() => setChoosing(true)}
    />
  ) : (
    <View className="-m-3 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label="Earlier"
        onPress={() => goBack(1)}
      />
      <Text role="heading" variant="section" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Later"
        disabled={isLatest}
        onPress={() => goBack(-1)}
      />
    </View>
  );
}
