import type {Point} from '../places/geo';

// These numbers trade reads against round trips. None can change the answer.
const STEP_METRES = {first: 1100, least: 1};
const LIMIT = {first: 4, likelyLast: 5, closingIn: 2};
const GROWTH = 1.6;
/** A step stretches this far to save a query for the last sliver. */
const STRETCH = 1.3;
/** A circle with this radius, in spacings, holds about one provider. */
const SPACINGS = 0.55;

/** How boldly the next query reads. */
export interface Pace {
  /** Metres to advance past the ground already read. */
  step: number;
  limit: number;
  /** Where earlier pages filled up, so more providers probably stand. */
  crowds: readonly Point[];
}

export const FIRST_PACE: Pace = {
  step: STEP_METRES.first,
  limit: LIMIT.first,
  crowds: [],
};

export function radiusOf({step}: Pace, cleared: number, bound: number): number {
  return bound - cleared < step * STRETCH ? bound : cleared + step;
}

/** After a page with room to spare. */
export function quicken({step, limit, crowds}: Pace): Pace {
  return {
    step: step * GROWTH,
    limit: crowds.length === 0 ? LIMIT.likelyLast : limit,
    crowds,
  };
}

/**
 * After a full page that ended at `crowd`. The first one sizes the step by the
 * providers' spacing. More mean that they are bunched, so close in by halves.
 */
export function slow(
  {step, crowds}: Pace,
  crowd: Point,
  spacing: number,
): Pace {
  const isFirst = crowds.length === 0;
  const shorter = isFirst ? Math.min(spacing * SPACINGS, step) : step / 2;
  return {
    step: Math.max(shorter, STEP_METRES.least),
    limit: isFirst ? LIMIT.likelyLast : LIMIT.closingIn,
    crowds: [...crowds, crowd],
  };
}
