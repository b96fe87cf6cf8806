import type {ProviderKind, TravelMode} from '@domain/providers/provider';

export const MODE_NAMES: Record<TravelMode, string> = {
  foot: 'On foot',
  bicycle: 'Bicycle',
  vehicle: 'Vehicle',
};

/** Ends "Once approved, you can…". */
export const ONCE_APPROVED: Record<ProviderKind, string> = {
  driver: 'go online and take rides',
  delivery: 'go online and carry parcels',
  owner: 'rent out your cars',
};
