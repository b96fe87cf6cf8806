import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useProfiles} from '@/entities/provider/model/profiles';
import {useApplication} from '@/features/onboarding/model/useApplication';
import {installPorts} from '@/shared/ports/ports';
import {openKeptStores} from '@/shared/storage/keptStore';
import {saved} from '../fixtures/saved';
import {memoryStore} from '../support/memoryStore';

jest.mock('@/shared/firebase/call', () => ({
  call: () => Promise.reject(new Error('No answer.')),
}));

test('a new ID photo that failed to upload holds the form back, so the rejected one isn’t sent again', async () => {
  installPorts({
    camera: {pick: async () => [{dataUrl: 'data:image/jpeg;base64,/9j/'}]},
  });
  useProfiles.setState({
    profiles: [{kind: 'owner', status: 'rejected', idPhotoKey: 'blurred-one'}],
  });
  const {result} = renderHook(() => useApplication('owner', jest.fn()));

  await act(() => result.current.idPhoto.pick('camera'));
  await waitFor(() => expect(result.current.idPhoto.busy).toBe(false));
  expect(result.current.canSubmit).toBe(false);

  const {unsent, remove} = result.current.idPhoto;
  await act(async () => remove(unsent[0].key));
  expect(result.current.canSubmit).toBe(true);
});

test('an owner’s draft from when only an ID was asked keeps its photo, and asks for the rest', async () => {
  const owner = {
    kind: 'owner',
    mode: 'vehicle',
    idPhotoKey: 'photo-of-my-id',
    licenceNo: '',
    // Copied, unseen, from their application to deliver.
    vehicle: {class: 'bike', model: 'Honda Activa', plate: 'KA 03 JM 7710'},
  };
  installPorts({
    storage: memoryStore({
      ...saved('v1', 'phone'),
      'account.applications': JSON.stringify({state: {owner}, version: 1}),
    }),
  });
  await openKeptStores();
  const {result} = renderHook(() => useApplication('owner', jest.fn()));
  const {form, submit} = result.current;
  expect(form.getValues()).toEqual(owner);

  await act(async () => submit());
  expect(
    ['idPhotoKey', 'licenceNo', 'vehicle.class'].map(
      name => form.getFieldState(name).error?.message,
    ),
  ).toEqual([
    undefined,
    'Enter your licence number.',
    'Choose your kind of vehicle.',
  ]);
});
