import {clamp} from 'es-toolkit';
import type {Instant} from '@domain/time';
import {keptStore} from '../storage/keptStore';

const clock = keptStore(
  {name: 'clock', version: 1, survivesSignOut: true},
  {offset: 0},
);

/** The time by the server's clock, however wrong the phone's is. */
export const serverNow = (): Instant => Date.now() + clock.getState().offset;

/**
 * The server read its clock somewhere between the asking and the answer. The
 * offset moves only as far as that demands, so a slow answer can't spoil it.
 */
export function setClock(
  serverTime: Instant,
  askedAt: Instant,
  answeredAt: Instant,
): void {
  clock.setState(({offset}) => ({
    offset: clamp(offset, serverTime - answeredAt, serverTime - askedAt),
  }));
}
