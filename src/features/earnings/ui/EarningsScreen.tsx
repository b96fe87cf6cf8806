import type {ReactNode} from 'react';
import type {Grain} from '@domain/ledger/earnings';
import {listProps} from '@/shared/firebase/usePages';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Segments} from '@/shared/ui/Segments';
import {useEarningsChart} from '../model/useEarningsChart';
import {usePayouts} from '../model/usePayouts';
import {BalanceCard} from './BalanceCard';
import {ChartCard} from './ChartCard';
import {DatesSheet} from './DatesSheet';
import {PayoutCard} from './PayoutCard';

const VIEWS = [
  {value: 'day', label: 'By day'},
  {value: 'week', label: 'By week'},
  {value: 'dates', label: 'Dates'},
] as const;

const FILTERS = [
  {value: null, label: 'All'},
  {value: 'pending', label: 'Pending'},
  {value: 'paid', label: 'Paid'},
] as const;

export function EarningsScreen(): ReactNode {
  const chart = useEarningsChart();
  const {balance, pages, filter, setFilter} = usePayouts();

  function retry(): void {
    chart.retry();
    pages.retry();
  }

  return (
    <Screen scroll={false}>
      <PagedList
        {...listProps(pages)}
        onRetry={retry}
        keyOf={payout => payout.id}
        renderItem={payout => <PayoutCard payout={payout} />}
        header={
          <>
            <Segments<Grain | 'dates'>
              label="Totals"
              options={VIEWS}
              value={chart.chosen ? 'dates' : chart.grain}
              onChange={view =>
                view === 'dates'
                  ? chart.setChoosing(true)
                  : chart.setGrain(view)
              }
            />
            <ChartCard chart={{...chart, retry}} />
            {balance && <BalanceCard {...balance} />}
            <Section title="Payouts">
              <Segments
                label="Payouts to show"
                options={FILTERS}
                value={filter}
                onChange={setFilter}
              />
            </Section>
          </>
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={filter ? `No ${filter} payouts` : 'No payouts yet'}
            message={`Each completed ${chart.noun} pays you 80% of its price.`}
          />
        }
      />
      <DatesSheet chart={chart} />
    </Screen>
  );
}
