import type {AddressedPlace} from '@domain/places/place';

/** "Flat 4B, MG Road, Bengaluru". */
export const fullAddress = ({address, label}: AddressedPlace): string =>
  address ? `${address}, ${label}` : label;
