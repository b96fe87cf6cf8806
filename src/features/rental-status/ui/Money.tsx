import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import {earningsOf, type Side} from '@domain/orders/order';
import type {Rental} from '@domain/rentals/rental';
import {paymentWords} from '@/entities/order/model/moneyWords';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Row';

interface Props {
  rental: Rental;
  side: Side;
}

function moneyLine({rental, side}: Props): string {
  const share = formatRupees(earningsOf(rental));
  if (side === 'provider' && (rental.open || rental.status === 'completed')) {
    return `You ${rental.open ? 'earn' : 'earned'} ${share}`;
  }
  return `${formatRupees(rental.total)} · ${paymentWords(rental, side).label}`;
}

export function Money(props: Props): ReactNode {
  const {navigate} = useNavigation();
  const about = {orderId: props.rental.id};
  return (
    <Card variant="rows">
      <Row
        icon="receipt-text-outline"
        title={moneyLine(props)}
        subtitle="See the receipt"
        onPress={() => navigate('Receipt', about)}
      />
      <Divider />
      <Row
        icon="flag-outline"
        title="Report a problem"
        onPress={() => navigate('Report', about)}
      />
    </Card>
  );
}
