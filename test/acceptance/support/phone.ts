import {randomUUID} from 'node:crypto';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Browser, type Page} from '@playwright/test';
import {delay} from 'es-toolkit';
import type {TextSize} from '@/shared/theme/appearance';
import type {Role} from '@domain/accounts/user';
import type {Point} from '@domain/places/geo';
import {SECOND} from '@domain/time';
import {phonePath} from '../../../dev/browser/phoneAddress';
import type {Remote} from '../../../dev/browser/remote';
import type {DeviceState} from '../../../dev/browser/standIns/device';
import type {Person} from '../../../dev/city/people';
import {askDesk} from '../../../dev/desk/client';
import type {NetworkMode} from '../../../dev/desk/types';
import {parcelPicture} from './pictures';

export interface PhoneOptions {
  /** The person's own, unless told. */
  role?: Role;
  /** The centre of the test's town, unless told. */
  at?: Point;
  location?: DeviceState['location'];
  theme?: 'light' | 'dark';
  textSize?: TextSize;
  width?: number;
  height?: number;
  timeZone?: string;
}

/** A page that runs the app, with the controls that a real phone has around its screen. */
export class Phone {
  private readonly id = randomUUID();
  private readonly nextPictures: Buffer[][] = [];

  private constructor(readonly page: Page) {
    page.on('filechooser', async chooser => {
      const pictures = this.nextPictures.shift() ?? [await parcelPicture()];
      await chooser.setFiles(
        pictures.map(buffer => ({
          name: 'photo.jpg',
          mimeType: 'image/jpeg',
          buffer,
        })),
      );
    });
  }

  static async unbox(browser: Browser, options: PhoneOptions) {
    const {
      width = 412,
      height = 860,
      theme,
      timeZone = 'Asia/Kolkata',
    } = options;
    const context = await browser.newContext({
      viewport: {width, height},
      colorScheme: theme,
      timezoneId: timeZone,
      locale: 'en-IN',
    });
    return new Phone(await context.newPage());
  }

  async switchOn(person: Person | null, options: PhoneOptions & {at: Point}) {
    await this.page.goto(
      phonePath(this.id, await askDesk('openLink', this.id)),
    );
    await this.page.evaluate(async ({at, location = 'granted', textSize}) => {
      const remote: Remote = window.remote;
      remote.placeAt(at);
      remote.device.setState({location});
      await remote.started;
      remote.appearance.setState(textSize ? {textSize} : {});
    }, options);
    if (person) {
      await this.signInAs(person, options.role);
    }
  }

  /** The emulator would go on running a vanished page's queries at every write. */
  async hangUp() {
    const {network} = await this.device();
    if (network === 'on' || network === 'slow') {
      // A connection that an earlier cut killed gives no answer.
      await Promise.race([
        this.page.evaluate(() => window.remote.hangUp()),
        delay(10 * SECOND),
      ]);
    }
  }

  async switchOff() {
    await this.page.context().close();
    await askDesk('closeLink', this.id);
  }

  signInAs(person: Person, role = person.role) {
    const login = {phone: person.phone, role};
    return this.page.evaluate(given => window.remote.signInAs(given), login);
  }

  /** Closes the app and opens it again. Storage, network and GPS stay as they are. */
  async restart() {
    await this.page.reload();
  }

  setNetwork(mode: NetworkMode) {
    return this.page.evaluate(given => window.remote.setNetwork(given), mode);
  }

  setAccess(access: Partial<Pick<DeviceState, 'location' | 'camera'>>) {
    return this.page.evaluate(
      given => window.remote.device.setState(given),
      access,
    );
  }

  placeAt(point: Point) {
    return this.page.evaluate(given => window.remote.placeAt(given), point);
  }

  setMocked(mocked: boolean) {
    return this.page.evaluate(given => window.remote.setMocked(given), mocked);
  }

  /** Sets off, and returns while the phone is still on its way. */
  driveTo(stop: Point, seconds = 20) {
    return this.page.evaluate(
      given => window.remote.driveTo(given.stop, given.seconds),
      {stop, seconds},
    );
  }

  /** What the camera or the library gives next; none is backing out. Otherwise it is a parcel. */
  willPick(...pictures: Buffer[]) {
    this.nextPictures.push(pictures);
  }

  /** Includes what the app has dialled, shared and notified. */
  device() {
    return this.page.evaluate(() => window.remote.device.getState());
  }

  /** Where on the globe the map in view draws the vehicle. */
  vehicleOnMap(): Promise<Point> {
    return this.page
      .locator('[data-marker=vehicle]:visible')
      .evaluate(({dataset}) => ({
        lat: Number(dataset.lat),
        lng: Number(dataset.lng),
      }));
  }

  /** What axe finds serious on the screen as it is now. */
  async accessFaults() {
    const {violations} = await new AxeBuilder({page: this.page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({help, nodes}) => nodes.map(({html}) => `${help}: ${html}`));
  }

  /** Asks again for a while, as a sheet that is still fading in has too little contrast. */
  async expectAccessible() {
    await expect.poll(() => this.accessFaults()).toEqual([]);
  }
}
