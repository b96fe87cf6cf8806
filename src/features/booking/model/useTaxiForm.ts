import {StackActions, useNavigation} from '@react-navigation/native';
import {compact, pick} from 'es-toolkit';
import {useUser} from '@/entities/account/model/account';
import {
  useOutstationDraft,
  useTaxiDraft,
  type TaxiDraft,
} from '@/entities/order/model/drafts';
import type {MapPin, MapProps} from '@/shared/ports/map';
import {useBookingForm, type BookingForm} from './useBookingForm';
import {useWaits, type Waits} from './useWaits';

interface TaxiForm extends BookingForm<TaxiDraft> {
  map: Pick<MapProps, 'frame' | 'pins' | 'line'>;
  waits: Waits | undefined;
  tooFar: boolean;
}

function mapOf({pickup, dropoff}: TaxiDraft): TaxiForm['map'] {
  const pins = compact<MapPin | null>([
    pickup && {...pickup, kind: 'pickup', label: 'Pick-up'},
    dropoff && {...dropoff, kind: 'dropoff', label: 'Drop-off'},
  ]);
  return {
    pins,
    frame: pins.length > 0 ? pins : null,
    line: pins.length > 1 ? pins : undefined,
  };
}

export function useTaxiForm(): TaxiForm {
  const navigation = useNavigation();
  const form = useBookingForm({
    useDraft: useTaxiDraft,
    defaults: {
      vehicleClass: useUser()?.defaultVehicleClass ?? 'mini',
    },
    choiceOf: ({vehicleClass}) => vehicleClass,
  });
  const {values, quoting} = form;
  const tooFar = quoting.refusal?.reason === 'too_far';

  function carryOver(): void {
    useOutstationDraft.setState({
      ...pick(values, ['pickup', 'dropoff', 'notes']),
      vehicleClass: values.vehicleClass === 'bike' ? null : values.vehicleClass,
    });
    useTaxiDraft.setState(useTaxiDraft.getInitialState());
    navigation.dispatch(StackActions.replace('Outstation'));
  }

  return {
    ...form,
    tooFar,
    map: mapOf(values),
    waits: useWaits(values.pickup),
    step: tooFar
      ? {label: 'Book as an outstation trip', onPress: carryOver}
      : form.step,
  };
}
