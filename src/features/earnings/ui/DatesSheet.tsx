import {useState, type ReactNode} from 'react';
import {earliestDay, usualPeriods, type Period} from '@domain/ledger/earnings';
import type {Day} from '@domain/time';
import {Calendar} from '@/shared/ui/Calendar';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {extendRange, type DayRange} from '@/shared/ui/dayRange';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import type {EarningsChart} from '../model/useEarningsChart';

function Dates({today, chosen, choose}: EarningsChart): ReactNode {
  const [range, setRange] = useState<DayRange | null>(
    chosen && {start: chosen.first, end: chosen.last},
  );
  const usual = usualPeriods(today);
  const isChosen = ({first, last}: Period): boolean =>
    first === range?.start && last === range.end;

  function pick(day: Day): void {
    const next = extendRange(range, day);
    setRange(next);
    if (next.end) {
      choose({first: next.start, last: next.end});
    }
  }

  return (
    <>
      <ChoiceChips
        label="Period"
        options={Object.entries(usual).map(([label, value]) => ({
          label,
          value,
        }))}
        value={Object.values(usual).find(isChosen)}
        onChange={choose}
      />
      <Text accessibilityLiveRegion="polite" variant="label">
        {range && !range.end ? 'Now tap the last day' : 'Or tap the first day'}
      </Text>
      <Calendar
        min={earliestDay(today)}
        max={today}
        range={range}
        onPick={pick}
      />
    </>
  );
}

export function DatesSheet({chart}: {chart: EarningsChart}): ReactNode {
  return (
    <Sheet
      open={chart.choosing}
      onClose={() => chart.setChoosing(false)}
      icon="calendar-range"
      title="Choose dates">
      <Dates {...chart} />
    </Sheet>
  );
}
