import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {StoredPhoto} from '@/entities/photo/ui/StoredPhoto';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {photosOf} from '../model/photos';

export function Photos({order}: {order: Order}): ReactNode {
  const groups = photosOf(order);
  return (
    groups.length > 0 && (
      <Section title="Photos">
        <Card className="flex-row flex-wrap gap-4">
          {groups.map(({label, keys}) => (
            <View key={label} className="max-w-full gap-2">
              <Text variant="caption">{label}</Text>
              <View className="flex-row flex-wrap gap-2">
                {keys.map((key, index) => (
                  <StoredPhoto
                    key={key}
                    photoKey={key}
                    label={
                      keys.length > 1
                        ? `${label}, photo ${index + 1}`
                        : `Photo ${label.toLowerCase()}`
                    }
                  />
                ))}
              </View>
            </View>
          ))}
        </Card>
      </Section>
    )
  );
}
