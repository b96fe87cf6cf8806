import type {LinkPorts} from '../desk/types';
import {PORTS} from '../emulators/addresses';

/** The page of one phone. Phones with different ids share nothing. */
export const phonePath = (id: string, link: LinkPorts): string =>
  `/phone.html?id=${id}&auth=${link.auth}&firestore=${link.firestore}&functions=${link.functions}`;

/** Opened with no query, the page is a phone wired straight to the emulators. */
export function thisPhone(): {id: string; link: LinkPorts} {
  const query = new URLSearchParams(location.search);
  const port = (name: keyof LinkPorts): number =>
    Number(query.get(name) ?? PORTS[name]);
  return {
    id: query.get('id') ?? 'phone',
    link: {
      auth: port('auth'),
      firestore: port('firestore'),
      functions: port('functions'),
    },
  };
}
