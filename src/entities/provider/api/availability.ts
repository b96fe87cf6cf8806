import {differenceBy, differenceWith, isEqual, sortBy} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {LIMITS} from '@domain/limits';
import type {Availability, Slot} from '@domain/providers/hours';
import {mergeSlots, weekdayName, WEEKDAYS} from '@domain/providers/schedule';
import {write} from '@/shared/firebase/write';

function recordsOf(providerId: string, slots: Slot[]): Availability[] {
  return WEEKDAYS.flatMap(weekday => {
    const ofDay = slots.filter(slot => slot.weekday === weekday);
    if (ofDay.length > LIMITS.slotsPerDay) {
      throw new Refusal(
        'too_many',
        `${weekdayName(weekday)} can have ${LIMITS.slotsPerDay} separate slots at most.`,
      );
    }
    return sortBy(ofDay, ['start']).map((slot, index) => ({
      ...slot,
      providerId,
      id: `${providerId}_${weekday}_${index}`,
    }));
  });
}

/** Replaces the whole week, with overlaps merged, writing only what changed. */
export async function saveAvailability(
  uid: string,
  before: readonly Availability[],
  slots: readonly Slot[],
): Promise<void> {
  const after = recordsOf(uid, mergeSlots(slots));
  await write(writes => {
    differenceWith(after, before, isEqual).forEach(record =>
      writes.set('availability', record),
    );
    differenceBy(before, after, ({id}) => id).forEach(({id}) =>
      writes.remove('availability', id),
    );
  });
}
