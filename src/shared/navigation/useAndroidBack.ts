import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `active`, Android's back button does this instead of leaving the screen. */
export function useAndroidBack(onBack: () => void, active = true): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
