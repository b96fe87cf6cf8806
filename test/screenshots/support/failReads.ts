import type {Page} from '@playwright/test';
import type {CollectionName} from '@domain/records/collections';

/** The rules refuse a list this long, and Firestore a document of this name. */
const spoil = (request: string) =>
  request
    .replace(/(?<="limit":)\d+/, '999')
    .replace(/(?<=\/documents\/\w+\/)[^"]+/, '__reserved__');

/** Fails each new listener on those collections, until the page's routes are removed. */
export function failReads(page: Page, collections: CollectionName[]) {
  const named = new RegExp(`["/](${collections.join('|')})["/]`);
  return page.route(/\/Listen\/channel/, route => {
    const form = new URLSearchParams(route.request().postData() ?? '');
    for (const [key, request] of [...form]) {
      form.set(key, named.test(request) ? spoil(request) : request);
    }
    return route.continue({postData: String(form) || undefined});
  });
}
