import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SERVICE_NAMES, type Service} from '@domain/orders/order';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';

const TILES: [Service, string][] = [
  ['courier', 'Send it across town'],
  ['taxi', 'Get a ride now'],
  ['rental', 'Drive it yourself'],
  ['outstation', 'Go city to city'],
];

export function ServiceTiles({
  onChoose,
}: {
  onChoose: (service: Service) => void;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(([service, pitch]) => (
        <Card
          key={service}
          aria-label={SERVICE_NAMES[service]}
          accessibilityHint={pitch}
          className="grow basis-[40%] gap-1 px-0 py-3"
          onPress={() => onChoose(service)}>
          <View className="items-center">
            <ServiceArt service={service} width={124} />
          </View>
          <View className="pl-4 pr-2">
            <Text adjustsFontSizeToFit numberOfLines={1} variant="heading">
              {SERVICE_NAMES[service]}
            </Text>
            <Text variant="caption">{pitch}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
