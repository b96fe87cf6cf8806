import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Loading} from '@/shared/ui/Loading';
import {NoConnection} from '@/shared/ui/NoConnection';
import {useConversation} from '../model/useConversation';
import {Bubble} from './Bubble';

interface Props {
  order: Order;
  /** Of the other side. */
  name: string;
  closed: boolean;
}

export function Conversation({order, name, closed}: Props): ReactNode {
  const {lines, status, retry} = useConversation(order);
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void =>
    scroller.current?.scrollToEnd({animated: false});

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end p-4">
      {status === 'loading' && <Loading />}
      {status === 'failed' && <ErrorState onRetry={retry} />}
      {status === 'offline' && (
        <NoConnection message="Messages will load and send when the network is back." />
      )}
      {status === 'ready' && lines.length === 0 && (
        <EmptyState
          icon="message-text-outline"
          title="No messages"
          message={
            closed
              ? 'Go back to see where the order stands.'
              : `Tap a quick reply, or write to ${name}.`
          }
        />
      )}
      <View role="log" aria-label="Messages" className="gap-2">
        {lines.map(line => (
          <Bubble key={line.id} line={line} from={name} closed={closed} />
        ))}
      </View>
    </ScrollView>
  );
}
