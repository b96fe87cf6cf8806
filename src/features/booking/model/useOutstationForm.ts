import {TIMES} from '@domain/limits';
import {CLASS_SEATS, OUTSTATION_CLASSES} from '@domain/providers/vehicle';
import {useUser} from '@/entities/account/model/account';
import {
  useOutstationDraft,
  type OutstationDraft,
} from '@/entities/order/model/drafts';
import {startField, type MomentField} from './startField';
import {useBookingForm, type BookingForm} from './useBookingForm';

export interface OutstationForm extends BookingForm<OutstationDraft> {
  start: MomentField;
  end: MomentField;
}

export const MOST_PASSENGERS = Math.max(...Object.values(CLASS_SEATS));

export function useOutstationForm(): OutstationForm {
  const preferred = useUser()?.defaultVehicleClass;
  const form = useBookingForm({
    useDraft: useOutstationDraft,
    defaults: {
      vehicleClass:
        OUTSTATION_CLASSES.find(known => known === preferred) ?? 'mini',
    },
    choiceOf: ({vehicleClass}) => vehicleClass,
  });
  const from = form.values.scheduledAt ?? form.now;

  return {
    ...form,
    start: startField(form),
    end: {
      value: form.values.returnAt,
      min: from + TIMES.slot,
      max: from + TIMES.furthestAhead,
      error: form.errorOf('returnAt'),
      onChange: returnAt => form.change({returnAt}),
    },
  };
}
