import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';
import {HomeBarSpace} from './HomeBarSpace';
import {useKeyboardUp} from './useKeyboardUp';

const panel = tva({
  base: 'max-h-[76%] shrink rounded-t-[28px] border border-b-0 border-line bg-card pt-4 shadow-lg',
  // Above a keyboard there is room for the fields or the map, not both.
  variants: {typing: {true: 'max-h-[94%]'}},
});

export interface MapPanelProps extends PropsWithChildren {
  /** The main action. It stays in view while the panel above it scrolls. */
  footer?: ReactNode;
}

/** The sheet that lies over the foot of a map. */
export function MapPanel({
  footer,
  children,
  onLayout,
}: MapPanelProps & Pick<ViewProps, 'onLayout'>): ReactNode {
  const typing = useKeyboardUp();
  return (
    <View onLayout={onLayout} className={panel({typing})}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="max-h-[25rem]"
        contentContainerClassName="gap-4 px-4 pb-4 pt-1">
        {children}
      </ScrollView>
      {!!footer && (
        <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
      )}
      <HomeBarSpace />
    </View>
  );
}
