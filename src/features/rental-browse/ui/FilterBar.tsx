import type {ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import {CAR_CATEGORIES} from '@domain/rentals/car';
import {CATEGORY_NAMES} from '@/entities/car/model/words';
import {optionsOf} from '@/shared/ui/optionsOf';
import {SideScroll} from '@/shared/ui/SideScroll';
import type {Filters} from '../model/useBrowse';
import {FilterChip} from './FilterChip';

const CATEGORIES = optionsOf(CAR_CATEGORIES, CATEGORY_NAMES);

const SEATS = [4, 5, 6, 7, 8].map(value => ({value, label: `${value}+ seats`}));

const PRICES = [1000_00, 1500_00, 2000_00, 3000_00, 5000_00, 10_000_00].map(
  value => ({value, label: `Up to ${formatRupees(value)}`}),
);

interface Props {
  filters: Filters;
  onChange: (filters: Partial<Filters>) => void;
}

export function FilterBar({filters, onChange}: Props): ReactNode {
  return (
    <SideScroll>
      <FilterChip
        name="Category"
        title="What kind of car?"
        icon="car-outline"
        options={CATEGORIES}
        value={filters.category}
        onChange={category => onChange({category})}
      />
      <FilterChip
        name="Seats"
        title="How many seats?"
        icon="car-seat"
        options={SEATS}
        value={filters.leastSeats}
        onChange={leastSeats => onChange({leastSeats})}
      />
      <FilterChip
        name="Price"
        title="How much a day?"
        icon="currency-inr"
        options={PRICES}
        value={filters.mostDailyRate}
        onChange={mostDailyRate => onChange({mostDailyRate})}
      />
    </SideScroll>
  );
}
