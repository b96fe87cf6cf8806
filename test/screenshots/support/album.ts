import path from 'node:path';
import type {Locator} from '@playwright/test';
import type {CollectionName} from '@domain/records/collections';
import {button, shown} from '../../acceptance/support/locators';
import type {Phone} from '../../acceptance/support/phone';
import {expect, test} from '../../acceptance/support/test';
import {failReads} from './failReads';
import {findFlaws} from './flaws';

const SMALL = {width: 320, height: 568, textSize: 'largest'} as const;
const USUAL = {width: 412, height: 860, textSize: 'standard'} as const;
const WAITING = ':is([role=progressbar], [aria-busy=true]):visible';

type Sign = string | RegExp | Locator;

export const pictureFile = (name: string) =>
  path.join(test.info().project.outputDir, `${name}.png`);

/** Walks a phone from state to state, and takes the pictures of each. */
export function albumOf(phone: Phone) {
  const {page} = phone;

  const find = (sign: Sign) =>
    typeof sign === 'string' || sign instanceof RegExp
      ? shown(page, sign)
      : sign;

  const dress = (look: object) =>
    page.evaluate(given => window.remote.appearance.setState(given), look);

  /** Until nothing that can be pressed has moved for a few frames. */
  const settle = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      for (let still = 0, before = ''; still < 8;) {
        await new Promise(requestAnimationFrame);
        const now = JSON.stringify(
          [...document.querySelectorAll('button')].map(each =>
            each.getBoundingClientRect(),
          ),
        );
        still = now === before ? still + 1 : 0;
        before = now;
      }
    });

  const lengthOutOfSight = () =>
    page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter(
            each =>
              getComputedStyle(each).overflowY === 'auto' &&
              !each.closest('[aria-hidden=true]'),
          )
          .map(each => each.scrollHeight - each.clientHeight),
      ),
    );

  async function take(
    name: string,
    theme: 'light' | 'dark',
    width: number,
    height: number,
  ) {
    await dress({theme});
    await page.setViewportSize({width, height});
    await settle();
    await page.screenshot({
      path: pictureFile(`${name}.${width}.${theme}`),
    });
  }

  /**
   * Four pictures, once the screen shows `sign`: 320 wide with the largest text
   * and 412 wide, each light as a phone shows it and dark at its full length.
   */
  async function shoot(name: string, sign: Sign) {
    await expect(find(sign)).toBeVisible();
    for (const {width, height, textSize} of [SMALL, USUAL]) {
      await dress({textSize});
      // A sheet that is still sliding doesn't follow the window's new size.
      await settle();
      await take(name, 'light', width, height);
      const flaws = await page.evaluate(findFlaws);
      if (width === USUAL.width) {
        flaws.push(...(await phone.accessFaults()));
      }
      await take(name, 'dark', width, height + (await lengthOutOfSight()));
      if (width === SMALL.width) {
        flaws.push(...(await phone.accessFaults()));
      }
      expect.soft(flaws, `${name}, ${width} wide`).toEqual([]);
    }
    await page.setViewportSize(USUAL);
  }

  async function tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await button(page, name).last().click();
    }
  }

  const menu = (name: string) => tap('Open menu', name);

  /** A sheet, which is then closed. */
  async function shootSheet(name: string) {
    await shoot(name, page.getByRole('dialog'));
    await tap('Close');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  /**
   * A screen whose reading of some collections fails, is retried, waits, loses
   * the network, and ends with `loaded` once that is back.
   */
  async function shootWaits(
    name: string,
    {
      reads,
      open,
      loaded,
    }: {reads: CollectionName[]; open: () => Promise<void>; loaded: Sign},
  ) {
    await failReads(page, reads);
    await open();
    await shoot(`${name}-error`, /didn’t load/);
    await page.unrouteAll();
    await phone.setNetwork('silent');
    await tap('Retry');
    await shoot(`${name}-loading`, page.locator(WAITING).last());
    await phone.setNetwork('off');
    await shoot(`${name}-offline`, /when the network is back/);
    await phone.setNetwork('on');
    await expect(find(loaded)).toBeVisible();
    await expect(
      shown(page, /didn’t load|Waiting for a connection/),
    ).toBeHidden();
    await expect(page.locator(WAITING)).toHaveCount(0);
  }

  return {phone, page, tap, menu, dress, settle, shoot, shootSheet, shootWaits};
}
