import type {Locator, Page} from '@playwright/test';

export type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});

export const radio = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', {name, exact: true});

export const textbox = (scope: Scope, name: string) =>
  scope.getByRole('textbox', {name, exact: true});

/** Text on the screen in front; those under it on the stack are hidden. */
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({visible: true}).first();

export async function tap(page: Page, ...names: string[]) {
  for (const name of names) {
    await button(page, name).click();
  }
}

export const openMenuItem = (page: Page, name: string) =>
  tap(page, 'Open menu', name);
