import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, KeyboardAvoidingView} from 'react-native';
import {renderApp, watchForComplaints} from './renderApp';

test('a fresh install opens on sign-in, styled, with nothing on the console', async () => {
  const complaints = watchForComplaints();

  renderApp();

  expect(await screen.findByText('Get code')).toHaveStyle({
    fontFamily: 'Roboto-Bold',
    fontSize: 16,
    color: '#FFFFFF',
  });
  expect(complaints()).toEqual([]);
});

test('a call goes to the functions of the project’s own region', async () => {
  renderApp();

  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '98765 43210',
  );
  fireEvent.press(screen.getByText('Get code'));

  await screen.findByText('Retry');
  expect(fetch).toHaveBeenCalledWith(
    'https://asia-south1-demo-chowk.cloudfunctions.net/requestCode',
    expect.anything(),
  );
});

test('the screens and the toasts make room for the keyboard', async () => {
  renderApp();
  await screen.findByText('Get code');
  const [screens, toasts] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .map(view => view.findByType('View'));
  const layout = {x: 0, y: 0, width: 400, height: 800};
  const keyboard = {endCoordinates: {screenY: 500, height: 300}};

  await act(async () => {
    for (const {props} of [screens, toasts]) {
      props.onLayout({persist: jest.fn(), nativeEvent: {layout}});
    }
    DeviceEventEmitter.emit('keyboardWillShow', keyboard);
    DeviceEventEmitter.emit('keyboardDidShow', keyboard);
  });

  expect(screens).toHaveStyle({flexGrow: 1, paddingBottom: 300});
  expect(toasts).toHaveStyle({
    position: 'absolute',
    pointerEvents: 'none',
    paddingBottom: 300,
  });
});
