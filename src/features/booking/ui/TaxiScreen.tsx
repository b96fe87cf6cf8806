import type {ReactNode} from 'react';
import {VEHICLE_CLASSES} from '@domain/providers/vehicle';
import {routeWords} from '@/entities/order/model/routeWords';
import {RouteFields} from '@/entities/place/ui/RouteFields';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {MapStage} from '@/shared/ui/MapStage';
import {useTaxiForm} from '../model/useTaxiForm';
import {ConfirmBar} from './ConfirmBar';
import {RideExtras} from './RideExtras';
import {vehicleChoice} from './vehicleChoice';

const waitWords = (minutes: number | null): string =>
  minutes === null ? 'None nearby' : `${minutes} min away`;

export function TaxiScreen(): ReactNode {
  const {values, change, quoting, waits, ...form} = useTaxiForm();
  return (
    <MapStage
      {...form.map}
      footer={
        <ConfirmBar
          price={form.price}
          summary={quoting.quote && routeWords(quoting.quote)}
          step={form.step}
        />
      }>
      <RouteFields {...form.route} />
      <ChoiceCards
        hideLabel
        label="Vehicle"
        options={VEHICLE_CLASSES.map(kind =>
          vehicleChoice(kind, quoting, waits ? waitWords(waits[kind]) : null),
        )}
        value={values.vehicleClass}
        onChange={vehicleClass => change({vehicleClass})}
      />
      <RideExtras control={form.control} pin={form.pin} />
    </MapStage>
  );
}
