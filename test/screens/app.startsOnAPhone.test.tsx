import {screen} from '@testing-library/react-native';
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
