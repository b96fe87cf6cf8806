import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useProfiles} from '@/entities/provider/model/profiles';
import {useApplication} from '@/features/onboarding/model/useApplication';
import {installPorts} from '@/shared/ports/ports';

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
