import {isFixedSlot, type FixedSlot} from '@domain/places/savedPlaces';
import type {IconName} from '@/shared/ui/Icon';

const ICONS: Record<FixedSlot, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
};

export const slotIcon = (slot: string): IconName =>
  isFixedSlot(slot) ? ICONS[slot] : 'star-outline';
