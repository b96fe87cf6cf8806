import {useLayoutEffect, useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';

interface Relayed {
  content: ReactNode;
  live: boolean;
}

function Relay({store}: {store: StoreApi<Relayed>}): ReactNode {
  const {content, live} = useStore(store);
  return (
    <View aria-hidden={!live}>
      {content}
      {!live && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

/**
 * Carries content into a portal within the same frame. The portal alone draws
 * it a frame late, and a text field then drops letters. Once no longer `live`,
 * it holds its last content, deaf to taps, so a sheet doesn't change as it leaves.
 */
export function useRelay(content: ReactNode, live: boolean): ReactNode {
  const [store] = useState(() => createStore<Relayed>(() => ({content, live})));
  useLayoutEffect(() => {
    store.setState(live ? {content, live} : {live});
  }, [store, content, live]);
  return useMemo(() => <Relay store={store} />, [store]);
}
