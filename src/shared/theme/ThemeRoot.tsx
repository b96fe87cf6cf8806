import {colorScheme, rem, vars} from 'nativewind';
import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {BODY_POINTS, useAppearance, usePalette} from './appearance';

/** Gives every class below it the chosen theme's colours and the chosen text size. */
export function ThemeRoot({children}: PropsWithChildren): ReactNode {
  const {theme, textSize} = useAppearance();
  const palette = usePalette();
  const colours = useMemo(() => vars(palette), [palette]);

  // The keyboard and the system's own dialogs follow this.
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
  useLayoutEffect(() => rem.set(BODY_POINTS[textSize]), [textSize]);

  return (
    <View style={colours} className="flex-1">
      {children}
    </View>
  );
}
