import '../../global.css';
import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {startSession} from '@/entities/account/model/startSession';
import {installPorts, type Ports} from '@/shared/ports/ports';
import {openKeptStores} from '@/shared/storage/keptStore';
import {ThemeRoot} from '@/shared/theme/ThemeRoot';
import {Mark} from '@/shared/ui/art/Mark';
import {ToastHost} from '@/shared/ui/ToastHost';
import {CrashBoundary} from './CrashBoundary';
import {Navigation} from './navigation/Navigation';

/** Whether what the phone kept has been read, so that screens can open on it. */
function useStartUp(ports: Ports): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    installPorts(ports);
    openKeptStores().then(() => setReady(true));
  }, [ports]);
  useEffect(() => (ready ? startSession() : undefined), [ready]);
  return ready;
}

export function App({ports}: {ports: Ports}): ReactNode {
  const ready = useStartUp(ports);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          <StatusBar barStyle="light-content" />
          {ready ? (
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
          ) : (
            <View className="flex-1 items-center justify-center bg-header">
              <Mark size={112} />
            </View>
          )}
          <ToastHost />
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
