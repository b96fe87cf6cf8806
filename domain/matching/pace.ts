import type {Point} from '../places/geo';

// These numbers trade reads against round trips. None can change the answer.
const STEP_METRES = {first: 1100, least: 1};
const LIMIT = {first: 4, likelyLast: 5, closingIn: 2};
const GROWTH = {inTheOpen: 1.6, nearCrowds: 1.1};
/** A step stretches this far to save a query for the last sliver. */
const STRETCH = 1.2;
/** A circle with this radius, in spacings, holds about one provider. */
const SPACINGS = 0.5;
/** Closing in covers at least this share of the way to the nearest so far. */
const BISECTION = 0.6;
/** The ground worth reading to save a range, in squares of one step. */
const SLACK = 2;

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

/** Two full pages mean that the providers are bunched, and one of them has been found. */
const isClosingIn = ({crowds}: Pace): boolean => crowds.length > 1;

export function radiusOf(pace: Pace, cleared: number, bound: number): number {
  const left = bound - cleared;
  const step = Math.max(pace.step, isClosingIn(pace) ? left * BISECTION : 0);
  return left < step * STRETCH ? bound : cleared + step;
}

/** Square metres outside the circle that a query may take in to join two ranges. */
export function slackOf(pace: Pace, radius: number): number {
  return isClosingIn(pace) ? 0 : SLACK * Math.min(pace.step, radius) ** 2;
}

/** After a page with room to spare. */
export function quicken({step, limit, crowds}: Pace): Pace {
  return crowds.length === 0
    ? {step: step * GROWTH.inTheOpen, limit: LIMIT.likelyLast, crowds}
    : {step: step * GROWTH.nearCrowds, limit, crowds};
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
