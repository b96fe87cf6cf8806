import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Earned} from '@domain/ledger/earnings';
import {formatRupees} from '@domain/money';
import {formatDay} from '@domain/time';
import {counted} from '@domain/words';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {FactRow} from '@/shared/ui/FactRow';
import {Text} from '@/shared/ui/Text';
import type {EarningsChart} from '../model/useEarningsChart';
import {BarChart} from './BarChart';
import {PeriodBar} from './PeriodBar';

const WAITS = {
  loading: 'Adding up…',
  offline: 'Shows when you are connected',
  failed: 'This didn’t load',
};

const nameOf = ({first, last}: Earned): string =>
  first === last ? formatDay(first) : `Week of ${formatDay(first, 'D MMM')}`;

const unbroken = (words: string): string => words.replace(' ', '\u00A0');

const workBehind = ({jobs}: Earned, noun: string): string =>
  jobs > 0 ? `${counted(jobs, noun)}, after Chowk’s 20%` : 'Nothing earned';

export function ChartCard({chart}: {chart: EarningsChart}): ReactNode {
  const {noun, status, total, bars, chosen} = chart;
  const online = useOnline();
  const ready = status === 'ready';
  return (
    <Card variant="summary">
      <PeriodBar chart={chart} />
      <View accessible className="items-center">
        <Text variant="hero" tone={ready ? 'ink' : 'muted'}>
          {ready ? formatRupees(total.amount) : '₹ –'}
        </Text>
        <Text variant="caption" className="text-center">
          {ready ? workBehind(total, noun) : WAITS[status]}
        </Text>
      </View>
      {!chosen && <BarChart {...chart} />}
      {status === 'failed' && (
        <Button variant="quiet" label="Retry" onPress={chart.retry} />
      )}
      {total.jobs > 0 && (
        <>
          <Divider />
          {bars
            .filter(bar => bar.jobs > 0)
            .map(bar => (
              <FactRow
                key={bar.first}
                label={`${nameOf(bar)} · ${unbroken(counted(bar.jobs, noun))}`}
                value={formatRupees(bar.amount)}
              />
            ))}
          <Button
            variant="quiet"
            icon="file-export-outline"
            label="Share statement"
            disabled={!online}
            onPress={chart.shareStatement}
          />
        </>
      )}
    </Card>
  );
}
