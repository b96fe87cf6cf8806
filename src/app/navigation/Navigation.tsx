import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useDark, usePalette} from '@/shared/theme/appearance';
import {useOpenSheets} from '@/shared/ui/useSheetModal';
import {WhileSignedIn} from '../WhileSignedIn';
import {RootStack} from './RootStack';
import {useGate} from './useGate';

function useNavigationTheme(): Theme {
  const dark = useDark();
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.action,
        background: palette.page,
        card: palette.page,
        text: palette.ink,
        border: palette.line,
        notification: palette.action,
      },
    }),
    [dark, palette],
  );
}

export function Navigation(): ReactNode {
  const gate = useGate();
  const covered = useOpenSheets(count => count > 0);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <BottomSheetModalProvider>
        {/* Android draws edge to edge and so, like iOS, makes no room for the keyboard itself. */}
        <KeyboardAvoidingView
          // Or hiding it from screen readers would give the native stack a new parent.
          collapsable={false}
          accessibilityElementsHidden={covered}
          importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
          behavior="padding"
          className="flex-1 bg-page">
          <RootStack gate={gate} />
        </KeyboardAvoidingView>
        {gate === 'open' && <WhileSignedIn />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
