import {TIMES} from '@domain/limits';
import {OUTSTATION_CLASSES} from '@domain/providers/vehicle';
import {useUser} from '@/entities/account/model/account';
import {
  useOutstationDraft,
  type OutstationDraft,
} from '@/entities/order/model/drafts';
import {startField, type MomentField} from './startField';
import {useBookingForm, type BookingForm} from './useBookingForm';

interface OutstationForm extends BookingForm<OutstationDraft> {
  start: MomentField;
  end: MomentField;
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
  });
  const from = form.values.scheduledAt ?? form.now;

  return {
    ...form,
    step: form.errorOf('passengers')
      ? {
          label: 'Switch to the SUV',
          onPress: () => form.change({vehicleClass: 'suv'}),
        }
      : form.step,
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
