import {range} from 'es-toolkit';
import {LIMITS} from '../limits';
import type {SavedPlace} from './place';

export const FIXED_SLOTS = ['home', 'work'] as const;
export type FixedSlot = (typeof FIXED_SLOTS)[number];
export const SLOT_NAMES: Record<FixedSlot, string> = {
  home: 'Home',
  work: 'Work',
};

const NUMBERED_SLOTS = range(LIMITS.savedPlaces - FIXED_SLOTS.length).map(
  String,
);

/** In the order in which saved places are listed. */
export const SLOTS = [...FIXED_SLOTS, ...NUMBERED_SLOTS];

export const NO_FREE_SLOT = `You can save ${NUMBERED_SLOTS.length} places besides Home and Work. Remove one to add another.`;

export const isFixedSlot = (slot: unknown): slot is FixedSlot =>
  FIXED_SLOTS.includes(slot as FixedSlot);

export const freeSlot = (saved: readonly SavedPlace[]): string | undefined =>
  NUMBERED_SLOTS.find(slot => saved.every(place => place.slot !== slot));
