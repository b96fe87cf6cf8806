import type {ReactNode} from 'react';
import {formatRupees, type Paise} from '@domain/money';
import {Text} from '@/shared/ui/Text';

export function DailyRate({rate}: {rate: Paise}): ReactNode {
  return (
    <Text variant="title" className="font-black">
      {formatRupees(rate)} <Text variant="caption">a&nbsp;day</Text>
    </Text>
  );
}
