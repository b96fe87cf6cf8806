export const OUTSTATION_CLASSES = ['mini', 'sedan', 'suv'] as const;
export const VEHICLE_CLASSES = ['bike', ...OUTSTATION_CLASSES] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];
export type OutstationClass = (typeof OUTSTATION_CLASSES)[number];

export const CLASS_NAMES: Record<VehicleClass, string> = {
  bike: 'Bike',
  mini: 'Mini',
  sedan: 'Sedan',
  suv: 'SUV',
};

/** Seats for passengers. */
export const CLASS_SEATS: Record<VehicleClass, number> = {
  bike: 1,
  mini: 4,
  sedan: 4,
  suv: 6,
};

export interface Vehicle {
  class: VehicleClass;
  plate: string;
  model: string;
}
