import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {Platform, View} from 'react-native';
import type {LoadStatus} from '../firebase/useLive';
import {ErrorState} from './ErrorState';
import {GhostCards} from './GhostCards';
import {HomeBarSpace} from './HomeBarSpace';
import {NoConnection} from './NoConnection';
import {Screen} from './Screen';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Tells rows of different shapes apart, so that each is recycled as its own kind. */
  kindOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
  /** Of the first page or of a later one. */
  status?: LoadStatus;
  onRetry?: () => unknown;
  onEndReached?: () => void;
}

export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  kindOf,
  header,
  empty,
  status = 'ready',
  onRetry,
  onEndReached,
}: Props<Item>): ReactNode {
  // In a browser a covered screen's rows have no height, so all of them would fit and be drawn.
  if (!useIsFocused() && Platform.OS === 'web') {
    return null;
  }

  function ending(): ReactNode {
    switch (status) {
      case 'loading':
        return <GhostCards />;
      case 'offline':
        return <NoConnection />;
      case 'failed':
        return <ErrorState onRetry={onRetry} />;
      case 'ready':
        return items.length === 0 && empty;
    }
  }

  // With nothing above it, a message stands in the middle of the screen.
  if (items.length === 0 && !header && status !== 'loading') {
    return <Screen>{ending()}</Screen>;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({item}) => (
        <View className="px-4 pb-3">{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <View className={header ? 'gap-4 p-4' : 'h-4'}>{header}</View>
      }
      ListFooterComponent={
        <>
          {ending()}
          <HomeBarSpace />
        </>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A new first row must push the rest down, not arrive out of sight above them.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
