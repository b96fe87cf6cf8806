import type {ReactNode} from 'react';
import {
  CLASS_NAMES,
  CLASS_SEATS,
  OUTSTATION_CLASSES,
  type OutstationClass,
} from '@domain/providers/vehicle';
import {RouteFields} from '@/entities/place/ui/RouteFields';
import {useCramped} from '@/shared/theme/appearance';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';
import {Card} from '@/shared/ui/Card';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Segments} from '@/shared/ui/Segments';
import {Stepper} from '@/shared/ui/Stepper';
import {figureOf} from '../model/prices';
import {useOutstationForm} from '../model/useOutstationForm';
import {ConfirmBar} from './ConfirmBar';
import {OutstationEstimate} from './OutstationEstimate';
import {RideExtras} from './RideExtras';

const KINDS = [
  {value: false, label: 'One way'},
  {value: true, label: 'Round trip'},
];
const REMARKS: Record<OutstationClass, string> = {
  mini: 'Small boot',
  sedan: 'Large boot',
  suv: 'For groups',
};
const NIGHTS_HINT =
  'Each night away adds an allowance for the driver. Choose your dates to see the full fare.';

export function OutstationScreen(): ReactNode {
  const {values, change, quoting, price, nightsExtra, scrollRef, ...form} =
    useOutstationForm();
  const cramped = useCramped();
  const summary = values.roundTrip ? 'There and back' : 'One-way fare';
  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <ConfirmBar
          price={price}
          mayRise={nightsExtra}
          summary={nightsExtra ? 'Nights are extra' : summary}
          step={form.step}
        />
      }>
      <RouteFields {...form.route} />
      <Segments
        label="Trip"
        options={KINDS}
        value={values.roundTrip}
        onChange={roundTrip => change({roundTrip})}
      />
      <DateTimeField label="Start" {...form.start} />
      {values.roundTrip && <DateTimeField label="Return" {...form.end} />}
      <Section title="Who is going">
        <Card variant="rows">
          <Stepper
            label="Passengers"
            min={1}
            max={CLASS_SEATS.suv}
            value={values.passengers}
            error={form.errorOf('passengers')}
            onChange={passengers => change({passengers})}
          />
        </Card>
        <ChoiceCards
          hideLabel
          label="Vehicle"
          hint={price && nightsExtra ? NIGHTS_HINT : undefined}
          options={OUTSTATION_CLASSES.map(kind => ({
            value: kind,
            title: CLASS_NAMES[kind],
            subtitle: `${CLASS_SEATS[kind]} seats · ${REMARKS[kind]}`,
            picture: !cramped && <VehicleArt kind={kind} />,
            figure: figureOf(quoting, kind, nightsExtra),
          }))}
          value={values.vehicleClass}
          onChange={vehicleClass => change({vehicleClass})}
        />
      </Section>
      {quoting.quote && price && !nightsExtra && (
        <OutstationEstimate trip={values} route={quoting.quote} price={price} />
      )}
      <Section title="For the driver">
        <RideExtras control={form.control} pin={form.pin} />
      </Section>
    </Screen>
  );
}
