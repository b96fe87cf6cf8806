import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {Keyboard} from 'react-native';
import {create} from 'zustand';
import {useAndroidBack} from '../navigation/useAndroidBack';

/** How many sheets are open, so that screen readers can skip what lies under them. */
export const useOpenSheets = create(() => 0);

interface Wanted {
  open: boolean;
  locked: boolean;
  onClose: () => void;
}

/** Android's back button closes a sheet, and so does leaving its screen. */
function useWhileOpen({open, locked, onClose}: Wanted): void {
  const navigation = use(NavigationContext);
  function close(): void {
    if (!locked) {
      onClose();
    }
  }
  const leave = useEffectEvent(close);
  useAndroidBack(close, open);

  useEffect(() => {
    if (!open) {
      return;
    }
    const stopWatchingScreen = navigation?.addListener('blur', () => leave());
    useOpenSheets.setState(count => count + 1);
    return () => {
      stopWatchingScreen?.();
      useOpenSheets.setState(count => count - 1);
    };
  }, [open, navigation]);
}

/**
 * Keeps the library's imperative modal in step with `open`. It waits for each
 * slide to end: a modal that is dismissed before it has appeared never opens again.
 */
export function useSheetModal(wanted: Wanted): {
  ref: RefObject<BottomSheetModal | null>;
  onChange: (index: number) => void;
  onDismiss: () => void;
} {
  const {open} = wanted;
  const ref = useRef<BottomSheetModal>(null);
  const asked = useRef<'present' | 'dismiss' | null>(null);
  const [up, setUp] = useState(false);
  const latest = useRef(wanted);
  useLayoutEffect(() => {
    latest.current = wanted;
  });
  useWhileOpen(wanted);

  useEffect(() => {
    if (open && !asked.current) {
      asked.current = 'present';
      Keyboard.dismiss();
      ref.current?.present();
    } else if (!open && up && asked.current === 'present') {
      asked.current = 'dismiss';
      ref.current?.dismiss();
    }
  }, [open, up]);

  const onChange = useCallback((index: number) => {
    if (index >= 0) {
      setUp(true);
    }
  }, []);

  const onDismiss = useCallback(() => {
    const byUser = asked.current === 'present';
    asked.current = null;
    setUp(false);
    if (byUser && latest.current.open) {
      latest.current.onClose();
    }
  }, []);

  return {ref, onChange, onDismiss};
}
