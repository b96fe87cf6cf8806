import type {Route} from '@domain/fares/route';
import {formatMinutes} from '@domain/time';

/** "5.0 km · 13 min". */
export const routeWords = ({km, minutes}: Route): string =>
  `${km.toFixed(1)} km · ${formatMinutes(minutes)}`;
