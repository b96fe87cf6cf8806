import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

/** The library's backdrop only dims here, since in a browser it lets taps through. */
export function SheetScrim({
  locked,
  ...backdrop
}: BottomSheetBackdropProps & {locked: boolean}): ReactNode {
  const {close} = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => locked || close()}
      className="absolute inset-0">
      <BottomSheetBackdrop
        {...backdrop}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
      />
    </Pressable>
  );
}
