import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {HomeBarSpace} from './HomeBarSpace';

interface Props extends PropsWithChildren {
  /** Turn off for a screen that is one list, which then scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The main action. It stays in reach, above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function Screen({
  scroll = true,
  scrollRef,
  footer,
  children,
}: Props): ReactNode {
  return (
    <View className="flex-1 bg-page">
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow">
          <View className="grow gap-4 p-4">{children}</View>
          {!footer && <HomeBarSpace />}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && (
        <View className="border-t border-line bg-card">
          <View className="gap-2 px-4 py-3">{footer}</View>
          <HomeBarSpace />
        </View>
      )}
    </View>
  );
}
