import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatDistance} from '@domain/places/distance';
import {metresBetween} from '@domain/places/geo';
import {usePosition} from '@/entities/provider/model/position';
import {ports} from '@/shared/ports/ports';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {Plan} from '../model/jobPlan';

export function NextStop({task, stop}: Plan): ReactNode {
  const away = usePosition(
    ({fix}) => fix && formatDistance(metresBetween(fix, stop)),
  );
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="section">
          {task}
        </Text>
        <Text variant="title">{stop.label}</Text>
        {!!stop.address && <Text>{stop.address}</Text>}
      </View>
      <View className="items-center gap-1">
        <IconButton
          variant="soft"
          icon="navigation-variant"
          label="Navigate"
          onPress={() => ports().handset.navigateTo(stop)}
        />
        {!!away && (
          <Text variant="small" tone="muted">
            {away}
          </Text>
        )}
      </View>
    </View>
  );
}
