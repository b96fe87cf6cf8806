import type {ReactNode} from 'react';
import {View} from 'react-native';
import {wayTo} from '@domain/orders/eta';
import type {Order} from '@domain/orders/order';
import {formatAway} from '@domain/places/distance';
import {usePosition} from '@/entities/provider/model/position';
import {ports} from '@/shared/ports/ports';
import {useCramped} from '@/shared/theme/appearance';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import type {Plan} from '../model/jobPlan';

interface Props extends Plan {
  job: Order;
}

export function NextStop({job, step, task, stop, timing}: Props): ReactNode {
  const cramped = useCramped();
  const away = usePosition(
    ({fix}) => fix && formatAway(wayTo(job, fix, stop).km),
  );
  return (
    <View className="gap-0.5">
      <View className="mb-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="section">
            {task}
          </Text>
          <View className="flex-row flex-wrap gap-x-3">
            {step !== 'start' && !!away && <Text variant="label">{away}</Text>}
            {!!timing && <Text variant="label">{timing}</Text>}
          </View>
        </View>
        <Button
          variant="quiet"
          icon={cramped ? undefined : 'navigation-variant'}
          label="Navigate"
          className="px-3"
          onPress={() => ports().handset.navigateTo(stop)}
        />
      </View>
      <Text variant={cramped ? 'strong' : 'title'}>{stop.label}</Text>
      {!!stop.address && <Text>{stop.address}</Text>}
    </View>
  );
}
