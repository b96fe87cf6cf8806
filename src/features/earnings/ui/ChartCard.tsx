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
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {EarningsChart} from '../model/useEarningsChart';
import {BarChart} from './BarChart';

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
  const {title, noun, status, total, bars, isLatest, goBack} = chart;
  const online = useOnline();
  const ready = status === 'ready';
  return (
    <Card variant="summary">
      <View className="-mx-3 -mb-3 -mt-3 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label="Earlier"
          onPress={() => goBack(1)}
        />
        <Text role="heading" variant="section" className="flex-1 text-center">
          {title}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Later"
          disabled={isLatest}
          onPress={() => goBack(-1)}
        />
      </View>
      <View accessible className="items-center">
        <Text variant="hero" tone={ready ? 'ink' : 'muted'}>
          {ready ? formatRupees(total.amount) : '₹ –'}
        </Text>
        <Text variant="caption" className="text-center">
          {ready ? workBehind(total, noun) : WAITS[status]}
        </Text>
      </View>
      <BarChart {...chart} />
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
