import type {ReactNode} from 'react';
import {routeWords} from '@/entities/order/model/routeWords';
import {RouteFields} from '@/entities/place/ui/RouteFields';
import {MapStage} from '@/shared/ui/MapStage';
import {useTaxiForm} from '../model/useTaxiForm';
import {ClassPicker} from './ClassPicker';
import {ConfirmBar} from './ConfirmBar';
import {RideExtras} from './RideExtras';
import {SavedDestinations} from './SavedDestinations';

export function TaxiScreen(): ReactNode {
  const {values, change, quoting, ...form} = useTaxiForm();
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
      {!values.dropoff && (
        <SavedDestinations
          onChoose={dropoff => change({pickup: values.pickup, dropoff})}
        />
      )}
      {!form.tooFar && (
        <>
          <ClassPicker
            quoting={quoting}
            waits={form.waits}
            value={values.vehicleClass}
            onChange={vehicleClass => change({vehicleClass})}
          />
          <RideExtras control={form.control} pin={form.pin} />
        </>
      )}
    </MapStage>
  );
}
