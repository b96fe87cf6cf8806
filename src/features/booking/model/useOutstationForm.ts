import {useRef} from 'react';
import {TIMES} from '@domain/limits';
import {OUTSTATION_CLASSES} from '@domain/providers/vehicle';
import {useUser} from '@/entities/account/model/account';
import {
  useOutstationDraft,
  type OutstationDraft,
} from '@/entities/order/model/drafts';
import type {NextStep} from '@/entities/order/model/nextStep';
import type {Openable} from '@/shared/ui/DateTimeField';
import {startField, type MomentField} from './startField';
import {isUndated, withSomeDates} from './undatedTrip';
import {useBookingForm, type BookingForm} from './useBookingForm';

interface OutstationForm extends BookingForm<OutstationDraft> {
  start: MomentField;
  end: MomentField;
  /** The prices lack the driver's allowance, as the nights are not known yet. */
  nightsExtra: boolean;
}

export function useOutstationForm(): OutstationForm {
  const preferred = useUser()?.defaultVehicleClass;
  const form = useBookingForm({
    useDraft: useOutstationDraft,
    defaults: {
      vehicleClass:
        OUTSTATION_CLASSES.find(known => known === preferred) ?? 'mini',
    },
    choiceOf: ({vehicleClass}) => vehicleClass,
    toPrice: withSomeDates,
    labels: {pickup: 'Origin', dropoff: 'Destination'},
  });
  const from = form.values.scheduledAt ?? form.now;
  const start = useRef<Openable>(null);
  const end = useRef<Openable>(null);

  function nextStep(): NextStep {
    const {pickup, dropoff, scheduledAt, roundTrip, returnAt} = form.values;
    if (form.errorOf('passengers')) {
      return {
        label: 'Switch to the SUV',
        onPress: () => form.change({vehicleClass: 'suv'}),
      };
    }
    if (!pickup || !dropoff) {
      return form.step;
    }
    if (scheduledAt === null) {
      return {label: 'Choose start time', onPress: () => start.current?.open()};
    }
    return roundTrip && returnAt === null
      ? {label: 'Choose return time', onPress: () => end.current?.open()}
      : form.step;
  }

  return {
    ...form,
    step: nextStep(),
    nightsExtra: form.values.roundTrip && isUndated(form.values),
    start: {...startField(form), ref: start},
    end: {
      ref: end,
      value: form.values.returnAt,
      min: from + TIMES.slot,
      max: from + TIMES.furthestAhead,
      error: form.errorOf('returnAt'),
      onChange: returnAt => form.change({returnAt}),
    },
  };
}
