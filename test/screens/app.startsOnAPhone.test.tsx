import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';

test('a fresh install opens on sign-in, styled, with nothing on the console', async () => {
  const error = jest.spyOn(console, 'error');
  const warn = jest.spyOn(console, 'warn');

  renderApp();

  const label = await screen.findByText('Get code', {}, {timeout: 50_000});
  expect(label).toHaveStyle({fontFamily: expect.stringMatching(/^Roboto-/)});
  expect(error).not.toHaveBeenCalled();
  expect(warn).not.toHaveBeenCalled();
});
