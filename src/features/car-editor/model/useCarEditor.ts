import {useNavigation} from '@react-navigation/native';
import {difference} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {CALLABLES, type Input} from '@domain/contract/callables';
import {carName} from '@domain/rentals/car';
import {useCarPhotos, type CarPhotos} from '@/entities/car/model/useCarPhotos';
import {useOwnCars} from '@/entities/car/model/useOwnCars';
import {useProfile} from '@/entities/provider/model/profiles';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {call} from '@/shared/firebase/call';
import {useDraftOf, type Draft} from '@/shared/storage/useDraftOf';
import {toast} from '@/shared/ui/toast';
import {
  blankDraft,
  carDrafts,
  draftOf,
  firstDraft,
  type CarDraft,
  type SavedCar,
} from './carDraft';
import {faultsLine} from './labels';

type CarForm = SchemaForm<CarDraft, Input<'saveCar'>>;
export type CarControl = CarForm['form']['control'];

interface CarEditor extends CarForm {
  draft: Draft<CarDraft>;
  photos: CarPhotos;
  /** A new car's draft was saved after all, and only the answer was lost. */
  savedUnawares: boolean;
}

export function useCarEditor(saved?: SavedCar, first = false): CarEditor {
  const navigation = useNavigation();
  const appliedWith = useProfile('owner')?.vehicle;
  const draft = useDraftOf(carDrafts, saved?.car.id ?? 'new', () => {
    if (saved) {
      return draftOf(saved);
    }
    return first && appliedWith ? firstDraft(appliedWith) : blankDraft();
  });
  const editor = useSchemaForm({
    schema: CALLABLES.saveCar,
    draft: draft.store,
    async onSubmit(car) {
      // A date may have been rented since the draft blocked it. The calendar shows it so.
      const rented = saved?.car.rentedDates ?? [];
      const blockedDates = difference(car.blockedDates, rented);
      await call('saveCar', {...car, blockedDates});
      draft.forget();
      toast(`${carName(car)} is saved.`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const {control, formState} = editor.form;
  const {isSubmitted, errors} = formState;
  const photos = useCarPhotos(useController({control, name: 'photoKeys'}), {
    purpose: 'car',
  });
  const {carId} = draft.store.getState();
  const isStored = !!useOwnCars().data?.some(({id}) => id === carId);

  return {
    ...editor,
    draft,
    photos,
    savedUnawares: !saved && draft.restored && isStored && !editor.busy,
    error: editor.error ?? (isSubmitted ? faultsLine(errors) : null),
  };
}
