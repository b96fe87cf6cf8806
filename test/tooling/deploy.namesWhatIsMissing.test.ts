import {unmetNeeds} from '../../scripts/deployNeeds';

const ready = {
  project: 'demo-chowk',
  vendors: {sms: {}, payments: {}},
  findSecret: async () => {},
};

test('a fresh clone hears of all four needs at once, and Firebase is not asked', async () => {
  const findSecret = jest.fn();

  expect(await unmetNeeds({project: '', vendors: {}, findSecret})).toEqual([
    expect.stringContaining('FIREBASE_PROJECT_ID'),
    expect.stringContaining('SMS sender'),
    expect.stringContaining('payment gateway'),
    expect.stringContaining('SIGN_IN_SECRET'),
  ]);
  expect(findSecret).not.toHaveBeenCalled();
});

test("a secret that can't be found comes with the command to set it and Firebase's reason", async () => {
  const findSecret = () => Promise.reject(new Error('Not logged in'));

  expect(await unmetNeeds({...ready, findSecret})).toEqual([
    expect.stringMatching(
      /secrets:set SIGN_IN_SECRET --project demo-chowk.*Not logged in/s,
    ),
  ]);
});

test("a vendor's own secret is looked for too", async () => {
  const vendors = {...ready.vendors, secrets: ['SMS_KEY', 'GATEWAY_KEY']};
  const findSecret = async (_, name) =>
    name === 'GATEWAY_KEY' && Promise.reject(new Error('Not found'));

  expect(await unmetNeeds({...ready, vendors, findSecret})).toEqual([
    expect.stringContaining('secrets:set GATEWAY_KEY'),
  ]);
});

test('a complete set-up needs nothing', async () => {
  expect(await unmetNeeds(ready)).toEqual([]);
});
