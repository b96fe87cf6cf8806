import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SERVICE_NAMES, SERVICES} from '@domain/orders/order';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {Text} from '@/shared/ui/Text';

export function Services(): ReactNode {
  return (
    <>
      <Text variant="figure" tone="inverse">
        Send it, ride it, rent it,{'\n'}or get out of town.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {SERVICES.map(service => (
          <View
            key={service}
            className="grow basis-2/5 items-center rounded-2xl bg-card py-2">
            <ServiceArt service={service} width={96} />
            <Text variant="label">{SERVICE_NAMES[service]}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
