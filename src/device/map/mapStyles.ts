import type {MapStyleElement} from 'react-native-maps';
import {palettes} from '@/shared/theme/palette';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{color}],
});

const {dark} = palettes;

export const mapStyles: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [],
  dark: [
    paint('all', 'geometry', dark.card),
    paint('all', 'labels.text.fill', dark.muted),
    paint('all', 'labels.text.stroke', dark.page),
    paint('poi.park', 'geometry', dark['success-soft']),
    paint('road', 'geometry', dark.line),
    paint('road.highway', 'geometry.fill', dark.outline),
    paint('water', 'geometry', dark.page),
  ],
};
