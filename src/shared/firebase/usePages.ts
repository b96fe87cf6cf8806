import {noop, uniqBy} from 'es-toolkit';
import type {CollectionName, Collections} from '@domain/records/collections';
import {watchQuery, type Stop} from './listen';
import {LONGEST_LIST, type Query} from './query';
import {useLive, type Live, type LoadStatus} from './useLive';

interface Loaded<Item> {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  /** Safe to call at any time, as a list's `onEndReached` does. */
  loadMore: () => void;
}

export type Pages<Item> = Loaded<Item> & Omit<Live<unknown>, 'data'>;

const NOTHING = {items: [], hasMore: false, loadingMore: false, loadMore: noop};

/**
 * Each page has a listener. Once another follows it, a page is pinned to its
 * last item, so that nothing falls between two pages when items come and go.
 */
function watchPages<Name extends CollectionName>(
  query: Query<Name>,
  onValue: (loaded: Loaded<Collections[Name]>) => void,
  onError: () => void,
): Stop {
  const pages: {query: Query<Name>; stop: Stop}[] = [];
  const contents: Collections[Name][][] = [];

  function open(index: number, page: Query<Name>): void {
    pages[index]?.stop();
    const show = (items: Collections[Name][]): void => {
      contents[index] = items;
      report();
    };
    pages[index] = {query: page, stop: watchQuery(page, show, onError)};
  }

  const endOfFullPage = (): Collections[Name] | undefined =>
    contents[pages.length - 1]?.[query.limit - 1];

  function loadMore(): void {
    const end = endOfFullPage();
    if (end) {
      const last = pages.length - 1;
      const after = pages[last]?.query.after;
      open(last, {...query, after, through: end, limit: LONGEST_LIST});
      open(last + 1, {...query, after: end});
      report();
    }
  }

  function report(): void {
    const loadingMore = contents.length < pages.length;
    onValue({
      items: uniqBy(
        contents.flatMap(items => items),
        item => item.id,
      ),
      hasMore: loadingMore || endOfFullPage() !== undefined,
      loadingMore,
      loadMore,
    });
  }

  open(0, query);
  return () => pages.splice(0).forEach(page => page.stop());
}

/** A live list of any length, read `query.limit` items at a time. */
export function usePages<Name extends CollectionName>(
  query: Query<Name> | null,
): Pages<Collections[Name]> {
  const {data, ...rest} = useLive<Loaded<Collections[Name]>>(
    query && JSON.stringify(query),
    (onValue, onError) => watchPages(query as Query<Name>, onValue, onError),
  );
  return {...(data ?? NOTHING), ...rest};
}

/** What a `PagedList` needs to know of its pages. */
export const listProps = <Item>(
  pages: Pages<Item>,
): {
  items: Item[];
  status: LoadStatus;
  onRetry: () => void;
  onEndReached: () => void;
} => ({
  items: pages.items,
  status: pages.loadingMore ? 'loading' : pages.status,
  onRetry: pages.retry,
  onEndReached: pages.loadMore,
});
