import type {ReactNode} from 'react';
import type {Balance} from '@domain/ledger/ledger';
import {formatRupees} from '@domain/money';
import {Card} from '@/shared/ui/Card';
import {FactRow} from '@/shared/ui/FactRow';
import {Text} from '@/shared/ui/Text';

export function BalanceCard({
  payouts = 0,
  cash = 0,
  compensation = 0,
}: Partial<Balance>): ReactNode {
  return (
    <Card>
      <FactRow strong label="Payouts pending" value={formatRupees(payouts)} />
      {compensation > 0 && (
        <FactRow
          strong
          tone="success"
          label="Compensation due to you"
          value={formatRupees(compensation)}
        />
      )}
      {cash > 0 && (
        <>
          <FactRow
            strong
            tone="warning"
            label="Cash you owe Chowk"
            value={formatRupees(cash)}
          />
          <Text variant="caption">
            This is the cash that you collected beyond your share. Chowk support
            settles it with you.
          </Text>
        </>
      )}
    </Card>
  );
}
