import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** One line of pills that scrolls sideways, out to the edges of a padded screen. */
export function SideScroll({children}: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4">
      {children}
    </ScrollView>
  );
}
