import {test} from '../acceptance/support/test';
import {operator, sms} from '../acceptance/support/world';
import {albumOf} from './support/album';
import {LONG_CUSTOMER, LONG_PROVIDER} from './support/longNames';

test('signing up to drive', async ({people, openPhone}) => {
  const number = await people.newNumber();
  const {phone, page, tap, shoot} = albumOf(await openPhone());
  await shoot('sign-in', 'Get code');
  await page.getByLabel('Mobile number').fill(number.slice(3));
  await phone.setNetwork('off');
  await tap('Get code');
  await shoot('sign-in-offline', 'Retry');
  await phone.setNetwork('on');
  await tap('Retry');
  const code = await sms.code(number);
  await page
    .getByLabel('Six-digit code')
    .fill(code === '123456' ? '654321' : '123456');
  await shoot('sign-in-code-error', 'That code is wrong');
  await page.getByLabel('Six-digit code').fill(code);

  await page.getByLabel('Your name').fill(LONG_PROVIDER.name);
  await page.getByRole('checkbox', {name: 'Driver'}).click();
  await shoot('profile-setup', 'Welcome to Chowk');
  await tap('Continue');
  await shoot('onboarding', 'Submit for approval');
  await tap('Submit for approval');
  await shoot('onboarding-error', 'Add a photo of your ID.');
  await tap('Back');
  await shoot('provider-home-new', 'Finish signing up');
});

test('waiting for approval', async ({people, openPhone}) => {
  const driver = await people.driver('suv', {...LONG_PROVIDER, pending: true});
  const {tap, menu, shoot} = albumOf(await openPhone(driver));
  await shoot('provider-home-pending', 'Awaiting approval');
  await menu('Profile');
  await tap(/^Driver details/);
  await shoot('onboarding-pending', 'What you sent');
  await tap('Go to Home');
  await operator.decide(`${driver.uid}_driver`, {
    status: 'rejected',
    reason: 'The photo of your ID is too dark to read.',
  });
  await shoot('provider-home-rejected', 'too dark');
});

test('the profile and saved places', async ({people, openPhone}) => {
  const {phone, page, tap, shoot, shootSheet} = albumOf(
    await openPhone(await people.customer(LONG_CUSTOMER)),
  );
  await shoot('home-empty', 'No orders yet');
  await tap('Open menu');
  await shoot('menu', page.getByRole('navigation'));
  await tap('Profile');
  await shoot('profile', 'Saved places');
  await tap('Change name');
  await shootSheet('profile-name');
  await tap('Add a role');
  await shootSheet('profile-roles');
  await tap('Delete account');
  await shootSheet('profile-delete');

  await tap(/^Saved places/, 'Add Home');
  await phone.setAccess({location: 'denied'});
  await tap('Use my location');
  await shoot('place-search-denied', 'Open settings');
  await page.getByLabel('Search places').fill('Thiruvanan');
  await shoot(
    'place-search-results',
    page.getByRole('button', {name: /^Thiruvananthapuram Kerala/}).last(),
  );
  await tap(/^Thiruvananthapuram Kerala/);
  await page.getByLabel('Street or area').fill('Museum Road');
  await page
    .getByLabel('Flat, building or landmark')
    .fill('Flat 4B, Palm Court');
  await shoot('place-pin', 'Save place');
  await tap('Save place');
  await shoot('saved-places', 'Add Work');
});
