import type {ReactNode} from 'react';
import {formatRupees, providerShare} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {FactRow} from '@/shared/ui/FactRow';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

const STANDINGS = {
  pending: 'Pending: Chowk has yet to pay this to you.',
  paid: 'Chowk has paid this to you.',
};

export function PayoutCard({order}: {order: Order}): ReactNode {
  const {id, fareEstimate: fare, fareFinal, total, payMethod} = order;
  // A job finished with no network has no payout until the server hears of it.
  const {data: payout} = useLiveDoc('payouts', fareFinal === null ? null : id);
  const share = providerShare(fare);
  const standing =
    payMethod === 'cash'
      ? `You took ${formatRupees(total)} in cash, of which ${formatRupees(total - share)} is Chowk’s. Earnings shows what is left to settle.`
      : payout && STANDINGS[payout.status];

  return (
    <Section title="Your payout">
      <Card role="group" aria-label="Your payout" className="gap-2">
        <FactRow label="Fare" value={formatRupees(fare)} />
        <FactRow label="Commission (20%)" value={formatRupees(share - fare)} />
        <Divider />
        <FactRow
          strong
          tone="success"
          label="You earned"
          value={formatRupees(share)}
        />
        {!!standing && <Text variant="caption">{standing}</Text>}
      </Card>
    </Section>
  );
}
