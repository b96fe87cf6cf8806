import {useColorScheme, useWindowDimensions} from 'react-native';
import {keptStore} from '../storage/keptStore';
import {palettes, type Palette} from './palette';

type ThemeChoice = 'system' | 'light' | 'dark';
export type TextSize = 'standard' | 'large' | 'largest';

export const BODY_POINTS: Record<TextSize, number> = {
  standard: 16,
  large: 18,
  largest: 20,
};

interface Appearance {
  theme: ThemeChoice;
  textSize: TextSize;
}

export const useAppearance = keptStore<Appearance>(
  {name: 'appearance', version: 1, survivesSignOut: true},
  {theme: 'system', textSize: 'standard'},
);

export function useDark(): boolean {
  const system = useColorScheme();
  const theme = useAppearance(state => state.theme);
  return (theme === 'system' ? system : theme) === 'dark';
}

/** For what takes a colour rather than a class: icons, drawings, navigation. */
export function usePalette(): Palette {
  return useDark() ? palettes.dark : palettes.light;
}

/** Large text on a narrow phone, where decoration must give its room to words. */
export function useCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  const points = useAppearance(state => BODY_POINTS[state.textSize]);
  return width < 19 * points * fontScale;
}
