import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {Text} from '@/shared/ui/Text';

export function CashToCollect({job}: {job: Order}): ReactNode {
  return (
    job.payMethod === 'cash' && (
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-2xl bg-warning-soft px-4 py-3">
        <Text variant="strong" tone="warning">
          Cash to collect
        </Text>
        <Text variant="figure" tone="warning">
          {formatRupees(job.total)}
        </Text>
      </View>
    )
  );
}
