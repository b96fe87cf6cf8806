import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {useCurrentJob} from '@/entities/order/model/jobProgress';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

/** Keeps a job under way one tap off, on every screen and in every role. */
export function JobStrip(): ReactNode {
  const navigation = useNavigation();
  const job = useCurrentJob();
  return (
    job && (
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('Job', {orderId: job.id}, {pop: true})
        }
        className="min-h-12 flex-row items-center gap-3 bg-go px-4 py-1 active:opacity-90">
        <Icon name="navigation-variant" size={20} tone="inverse" />
        <Text variant="strong" tone="inverse" className="flex-1">
          Return to your job
        </Text>
        <Icon name="chevron-right" tone="inverse" />
      </Pressable>
    )
  );
}
