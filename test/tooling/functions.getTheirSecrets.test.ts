import {createFunctions} from '../../functions/src/createFunctions';

test('every function gets the vendors’ secrets, and only sign-in gets its own', () => {
  const functions = createFunctions({secrets: ['SMS_KEY'], clock: Date.now});
  const holdersOf = (secret: string) =>
    Object.keys(functions).filter(name =>
      functions[name].__endpoint.secretEnvironmentVariables.some(
        ({key}) => key === secret,
      ),
    );

  expect(holdersOf('SMS_KEY')).toEqual(Object.keys(functions));
  expect(holdersOf('SIGN_IN_SECRET')).toEqual(['requestCode', 'verifyCode']);
});
