import {compact} from 'es-toolkit';
import type {Order} from '@domain/orders/order';

interface PhotoGroup {
  label: string;
  keys: string[];
}

export const photosOf = (order: Order): PhotoGroup[] =>
  [
    {label: 'At pick-up', keys: compact([order.proofPhotoKey])},
    {label: 'At drop-off', keys: compact([order.dropoffPhotoKey])},
    {label: 'At hand-over', keys: order.handover?.photoKeys ?? []},
    {label: 'At return', keys: order.handback?.photoKeys ?? []},
  ].filter(({keys}) => keys.length > 0);
