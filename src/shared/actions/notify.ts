import {noop} from 'es-toolkit';
import type {Notice} from '../ports/notifier';
import {ports} from '../ports/ports';

/** A notice that can't be shown is no loss, as the screens say the same. */
export function notify(notice: Notice): void {
  ports().notifier?.notify(notice).catch(noop);
}
