import {useController, useWatch} from 'react-hook-form';
import type {Input} from '@domain/contract/callables';
import {applicationForm} from '@domain/contract/forms';
import {needsVehicle, type ProviderKind} from '@domain/providers/provider';
import {
  usePhotoUploads,
  type PhotoUploads,
} from '@/entities/photo/model/usePhotoUploads';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {useApplicationDraft, type Application} from './applicationDraft';

export interface ApplicationState extends SchemaForm<
  Application,
  Input<'applyAsProvider'>
> {
  hasVehicle: boolean;
  idPhoto: PhotoUploads;
  idPhotoError: string | undefined;
  canSubmit: boolean;
}

export function useApplication(
  kind: ProviderKind,
  onSent: () => void,
): ApplicationState {
  const draft = useApplicationDraft(kind);
  const online = useOnline();
  const application = useSchemaForm({
    schema: applicationForm,
    draft: draft.store,
    async onSubmit(values) {
      await call('applyAsProvider', values);
      onSent();
      draft.forget();
    },
  });

  const {control} = application.form;
  const {field, fieldState} = useController({control, name: 'idPhotoKey'});
  const idPhoto = usePhotoUploads({
    purpose: 'id',
    most: 1,
    keys: field.value ? [field.value] : [],
    onChange: ([key = null]) => field.onChange(key),
  });

  return {
    ...application,
    hasVehicle: needsVehicle(kind, useWatch({control, name: 'mode'})),
    idPhoto,
    idPhotoError: fieldState.error?.message,
    canSubmit: online && idPhoto.unsent.length === 0,
  };
}
