import {compact} from 'es-toolkit';
import {
  CLASS_NAMES,
  CLASS_SEATS,
  type VehicleClass,
} from '@domain/providers/vehicle';
import {counted} from '@domain/words';
import type {Quoting} from '@/entities/order/model/useQuote';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';
import type {Choice} from '@/shared/ui/ChoiceCards';
import {figureOf} from '../model/prices';

export const vehicleChoice = <Class extends VehicleClass>(
  kind: Class,
  quoting: Quoting,
  remark: string | null,
): Choice<Class> => ({
  value: kind,
  title: CLASS_NAMES[kind],
  subtitle: compact([counted(CLASS_SEATS[kind], 'seat'), remark]).join(' · '),
  picture: <VehicleArt kind={kind} />,
  figure: figureOf(quoting, kind),
});
