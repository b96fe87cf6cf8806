import {useColorScheme} from 'react-native';
import {keptStore} from '../storage/keptStore';
import {palettes, type Palette} from './palette';

export type ThemeChoice = 'system' | 'light' | 'dark';
export type TextSize = 'standard' | 'large' | 'largest';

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
