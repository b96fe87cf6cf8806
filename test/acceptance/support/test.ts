import {test as base, expect} from '@playwright/test';
import type {Person} from '../../../dev/city/people';
import {askDesk} from '../../../dev/desk/client';
import {claimArea, type Area} from './area';
import {collectComplaints} from './complaints';
import {ordersOf, type Orders} from './orders';
import {peopleOf, type People} from './people';
import {Phone, type PhoneOptions} from './phone';

export {expect};

interface Fixtures {
  area: Area;
  people: People;
  orders: Orders;
  /** Opens the app signed in as that person, or as a fresh install. */
  openPhone(person?: Person | null, options?: PhoneOptions): Promise<Phone>;
  /** For every phone of a file or a project: `test.use({phoneOptions})`. */
  phoneOptions: PhoneOptions;
}

export const test = base.extend<Fixtures>({
  phoneOptions: [{}, {option: true}],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async area({}, provide) {
    // On a stack left running by `npm run dev`, they would take the tests' orders.
    await askDesk('simulate', false);
    await provide(await claimArea());
  },

  async people({area}, provide) {
    const people = peopleOf(area);
    await provide(people);
    await people.sendHome();
  },

  orders: ({area}, provide) => provide(ordersOf(area)),

  async openPhone({browser, area, phoneOptions}, provide, info) {
    const phones: Phone[] = [];
    const complaints: string[] = [];
    await provide(async (person = null, own = {}) => {
      const options = {at: area.pickup, ...phoneOptions, ...own};
      const phone = await Phone.unbox(browser, options);
      phones.push(phone);
      collectComplaints(phone.page, complaints);
      await phone.switchOn(person, options);
      return phone;
    });
    // Hanging up empties the page, and a failed test needs its picture.
    if (info.errors.length === 0) {
      await Promise.all(phones.map(phone => phone.hangUp()));
    }
    await Promise.all(phones.map(phone => phone.switchOff()));
    expect(complaints, 'errors and warnings in the console').toEqual([]);
  },
});
