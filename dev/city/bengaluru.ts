import {mapValues} from 'es-toolkit';
import type {AddressedPlace} from '@domain/places/place';

const CENTRES = {
  'MG Road': [12.9756, 77.6066],
  Indiranagar: [12.9784, 77.6408],
  Koramangala: [12.9352, 77.6245],
  Jayanagar: [12.9299, 77.5826],
  Malleshwaram: [13.0031, 77.5643],
  Whitefield: [12.9698, 77.75],
  Hebbal: [13.0358, 77.597],
  'Electronic City': [12.8452, 77.6602],
  'HSR Layout': [12.9116, 77.6474],
  Marathahalli: [12.9569, 77.7011],
  Majestic: [12.9767, 77.5713],
  'Cubbon Park': [12.9763, 77.5929],
  Lalbagh: [12.9507, 77.5848],
  Ulsoor: [12.9817, 77.6236],
  Domlur: [12.961, 77.6387],
  'Richmond Town': [12.9634, 77.6022],
  Shivajinagar: [12.9857, 77.6057],
  'Frazer Town': [12.9985, 77.6152],
  Basavanagudi: [12.9422, 77.5738],
  'BTM Layout': [12.9166, 77.6101],
  'JP Nagar': [12.9063, 77.5857],
  Banashankari: [12.9255, 77.5468],
  Rajajinagar: [12.9915, 77.5545],
  Yeshwanthpur: [13.028, 77.5409],
  Bellandur: [12.9304, 77.6784],
  'KR Puram': [13.007, 77.696],
  Yelahanka: [13.1007, 77.5963],
} as const;

export type Neighbourhood = keyof typeof CENTRES;

/** The middle of each neighbourhood, best known first. */
export const BENGALURU: Record<Neighbourhood, AddressedPlace> = mapValues(
  CENTRES,
  ([lat, lng], name) => ({
    lat,
    lng,
    label: `${name}, Bengaluru`,
    address: '',
    placeId: null,
  }),
);
