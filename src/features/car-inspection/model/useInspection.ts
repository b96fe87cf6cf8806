import {StackActions, useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import type {InferType} from 'yup';
import {inspectionForm} from '@domain/contract/forms';
import type {Rental, Stage} from '@domain/rentals/rental';
import {STAGE_NAMES} from '@/entities/car/model/words';
import {useCarPhotos, type CarPhotos} from '@/entities/car/model/useCarPhotos';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {call} from '@/shared/firebase/call';
import {keptStore} from '@/shared/storage/keptStore';
import {useDraftOf, type Drafts} from '@/shared/storage/useDraftOf';
import {toast} from '@/shared/ui/toast';

interface Readings {
  odometerKm: string;
  fuelPercent: number | null;
  photoKeys: string[];
}

const drafts = keptStore<Drafts<Readings>>(
  {name: 'inspectionDrafts', version: 1},
  {},
);

interface Inspecting extends SchemaForm<
  Readings,
  InferType<typeof inspectionForm>
> {
  photos: CarPhotos;
}

export function useInspection({id: orderId}: Rental, stage: Stage): Inspecting {
  const navigation = useNavigation();
  const draft = useDraftOf(drafts, `${orderId}_${stage}`, () => ({
    odometerKm: '',
    fuelPercent: null,
    photoKeys: [],
  }));
  const inspecting = useSchemaForm({
    schema: inspectionForm,
    draft: draft.store,
    async onSubmit(readings) {
      await call('inspectCar', {orderId, stage, ...readings});
      draft.forget();
      toast(`${STAGE_NAMES[stage]} confirmed.`);
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo('Rental', {orderId}));
      }
    },
  });
  const photos = useCarPhotos(
    useController({control: inspecting.form.control, name: 'photoKeys'}),
    {purpose: 'order', orderId},
  );
  return {...inspecting, photos};
}
