import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Price} from '@domain/fares/quote';
import {formatRupees} from '@domain/money';
import type {NextStep} from '@/entities/order/model/nextStep';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {totalWords} from '../model/prices';

interface Props {
  price: Price | undefined;
  mayRise?: boolean;
  /** What the price is for, in a few words. */
  summary: string | null;
  step: NextStep;
}

export function ConfirmBar({
  price,
  mayRise = false,
  summary,
  step: {notice, ...button},
}: Props): ReactNode {
  return (
    <>
      {notice && <Notice {...notice} />}
      {price && price.total > price.fare && (
        <Text variant="small" tone="warning">
          Includes {formatRupees(price.total - price.fare)} owed for an earlier
          cancellation.
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        {price && (
          <View
            accessible
            role="group"
            aria-label={`Fare: ${formatRupees(price.total)}, ${summary}`}>
            <Text variant="figure">{totalWords(price, mayRise)}</Text>
            <Text variant="small" tone="muted">
              {summary}
            </Text>
          </View>
        )}
        <Button className="shrink grow" {...button} />
      </View>
    </>
  );
}
