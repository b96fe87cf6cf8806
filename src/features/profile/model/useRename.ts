import {profileForm} from '@domain/contract/forms';
import {savePreferences} from '@/entities/account/api/preferences';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';

const schema = profileForm.pick(['name']);

export const useRename = (
  name: string,
  onSaved: () => void,
): SchemaForm<{name: string}> =>
  useSchemaForm({
    schema,
    defaultValues: {name},
    onSubmit: values => savePreferences(values).then(onSaved),
  });
