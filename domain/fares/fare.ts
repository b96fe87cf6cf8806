import {sumBy} from 'es-toolkit';
import {formatRupees, type Paise} from '../money';
import {SIZE_NAMES, type Size} from '../orders/order';
import {
  CLASS_NAMES,
  type OutstationClass,
  type VehicleClass,
} from '../providers/vehicle';
import {dayOf, daysBetween, type Instant} from '../time';
import {counted} from '../words';
import type {Rates} from './rates';
import type {Route} from './route';

export interface FarePart {
  label: string;
  amount: Paise;
}

export const totalOf = (parts: readonly FarePart[]): Paise =>
  sumBy(parts, part => part.amount);

const perKm = (km: number, rate: Paise): FarePart => ({
  label: `${km.toFixed(1)} km × ${formatRupees(rate)}`,
  // Whole tenths keep the product exact, so that half a paisa always rounds up.
  amount: Math.round((Math.round(km * 10) * rate) / 10),
});

export function taxiFare(
  rates: Rates,
  route: Route,
  vehicleClass: VehicleClass,
): FarePart[] {
  const parts = [
    {label: 'Base fare', amount: rates.taxiBasePaise},
    perKm(route.km, rates.taxiPerKmPaise),
    {
      label: `${route.minutes} min × ${formatRupees(rates.taxiPerMinPaise)}`,
      amount: route.minutes * rates.taxiPerMinPaise,
    },
  ];
  const factor = rates[`${vehicleClass}Factor`];
  const plain = totalOf(parts);
  const amount = Math.round((plain * Math.round(factor * 1e6)) / 1e6) - plain;
  return amount === 0
    ? parts
    : [
        ...parts,
        {label: `${CLASS_NAMES[vehicleClass]} rate (× ${factor})`, amount},
      ];
}

export const courierFare = (
  rates: Rates,
  route: Route,
  size: Size,
): FarePart[] => [
  {
    label: `Base fare (${SIZE_NAMES[size].toLowerCase()})`,
    amount: rates[`courier${size}BasePaise`],
  },
  perKm(route.km, rates.courierPerKmPaise),
];

interface Journey {
  scheduledAt: Instant;
  /** Null for one way. */
  returnAt: Instant | null;
}

/** India's midnights between the start and the return. */
export const nightsOf = ({scheduledAt, returnAt}: Journey): number =>
  returnAt === null ? 0 : daysBetween(dayOf(scheduledAt), dayOf(returnAt));

export function outstationFare(
  rates: Rates,
  route: Route,
  journey: Journey,
  vehicleClass: OutstationClass,
): FarePart[] {
  const km = route.km * (journey.returnAt === null ? 1 : 2);
  const distance = perKm(km, rates[`${vehicleClass}OutstationPerKmPaise`]);
  const nights = nightsOf(journey);
  const allowance = {
    label: `Driver allowance, ${counted(nights, 'night')} × ${formatRupees(rates.nightAllowancePaise)}`,
    amount: nights * rates.nightAllowancePaise,
  };
  return nights === 0 ? [distance] : [distance, allowance];
}

export const rentalFare = (dailyRate: Paise, days: number): FarePart[] => [
  {
    label: `${counted(days, 'day')} × ${formatRupees(dailyRate)}`,
    amount: days * dailyRate,
  },
];
