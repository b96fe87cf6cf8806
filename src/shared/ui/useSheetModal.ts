import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

interface Wanted {
  open: boolean;
  locked: boolean;
  onClose: () => void;
}

/** Keeps the library's imperative modal in step with `open`, and with Android's back button. */
export function useSheetModal({open, locked, onClose}: Wanted): {
  ref: RefObject<BottomSheetModal | null>;
  onDismiss: () => void;
} {
  const ref = useRef<BottomSheetModal>(null);
  const shown = useRef(false);

  useEffect(() => {
    if (open) {
      Keyboard.dismiss();
      ref.current?.present();
    } else if (shown.current) {
      ref.current?.dismiss();
    }
    shown.current = open;
  }, [open]);

  const goBack = useEffectEvent(() => {
    if (!locked) {
      onClose();
    }
    return true;
  });
  useEffect(() => {
    if (open && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () =>
        goBack(),
      );
      return () => listener.remove();
    }
  }, [open]);

  function onDismiss(): void {
    if (shown.current) {
      shown.current = false;
      onClose();
    }
  }

  return {ref, onDismiss};
}
