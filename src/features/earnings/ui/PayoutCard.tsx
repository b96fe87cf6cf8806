import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Payout} from '@domain/ledger/ledger';
import {formatRupees} from '@domain/money';
import {SERVICE_NAMES} from '@domain/orders/order';
import {formatMoment} from '@domain/time';
import {SERVICE_ICONS} from '@/entities/order/ui/serviceIcons';
import {serverNow} from '@/shared/clock/serverClock';
import {useCramped} from '@/shared/theme/appearance';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';

export function PayoutCard({payout}: {payout: Payout}): ReactNode {
  const navigation = useNavigation();
  const cramped = useCramped();
  const {orderId, service, fare, amount, payMethod, countedAs, createdAt} =
    payout;
  return (
    <Card
      className="flex-row items-center"
      onPress={() => navigation.navigate('Receipt', {orderId})}>
      {!cramped && <IconTile icon={SERVICE_ICONS[service]} />}
      <View className="flex-1">
        <Text variant="strong">{SERVICE_NAMES[service]}</Text>
        <Text variant="caption">{formatMoment(createdAt, serverNow())}</Text>
        <Text variant="caption">80% of {formatRupees(fare)}</Text>
      </View>
      <View className="items-end gap-1">
        <Text variant="heading">{formatRupees(amount)}</Text>
        {countedAs === 'paid' ? (
          <Badge
            tone="success"
            className="self-end"
            label={payMethod === 'cash' ? 'Paid in cash' : 'Paid'}
          />
        ) : (
          <Badge tone="warning" className="self-end" label="Pending" />
        )}
      </View>
    </Card>
  );
}
