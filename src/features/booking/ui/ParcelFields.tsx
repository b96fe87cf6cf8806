import type {ReactNode} from 'react';
import {
  ITEM_NAMES,
  ITEM_TYPES,
  SIZE_NAMES,
  SIZES,
  type Size,
} from '@domain/orders/order';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {optionsOf} from '@/shared/ui/optionsOf';
import {Section} from '@/shared/ui/Section';
import {figureOf} from '../model/prices';
import type {CourierForm} from '../model/useCourierForm';
import {ParcelArt} from './ParcelArt';

const ITEMS = optionsOf(ITEM_TYPES, ITEM_NAMES);

const LIKENESSES: Record<Size, string> = {
  S: 'Like a book',
  M: 'Like a shoebox',
  L: 'Like a cabin bag',
};

export function ParcelFields({
  values,
  quoting,
  change,
}: CourierForm): ReactNode {
  return (
    <Section title="What you are sending">
      <ChoiceChips
        hideLabel
        label="Item"
        options={ITEMS}
        value={values.itemType}
        onChange={itemType => change({itemType})}
      />
      <ChoiceCards
        across
        hideLabel
        label="Size"
        options={SIZES.map(size => ({
          value: size,
          title: SIZE_NAMES[size],
          subtitle: LIKENESSES[size],
          picture: <ParcelArt size={size} />,
          figure: figureOf(quoting, size),
        }))}
        value={values.size}
        onChange={size => change({size})}
      />
    </Section>
  );
}
