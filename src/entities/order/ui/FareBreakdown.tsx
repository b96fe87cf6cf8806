import type {ReactNode} from 'react';
import {View} from 'react-native';
import {totalOf, type FarePart} from '@domain/fares/fare';
import {formatRupees} from '@domain/money';
import {Divider} from '@/shared/ui/Divider';
import {FactRow} from '@/shared/ui/FactRow';

export function FareBreakdown({
  parts,
}: {
  parts: readonly FarePart[];
}): ReactNode {
  return (
    <View className="gap-2">
      {parts.map(({label, amount}, index) => (
        <FactRow key={index} label={label} value={formatRupees(amount)} />
      ))}
      <Divider />
      <FactRow strong label="Total" value={formatRupees(totalOf(parts))} />
    </View>
  );
}
