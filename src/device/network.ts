import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkPort} from '@/shared/ports/ports';

// Firestore's own answers tell whether a network leads anywhere, so NetInfo
// needn't poll a third party to find out.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkPort = {
  watch(listener) {
    // `isConnected` is null until the phone knows, which is no cause for a banner.
    const stop = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    // iOS tells an app in the background of no change.
    const returns = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void NetInfo.refresh();
      }
    });
    return () => {
      stop();
      returns.remove();
    };
  },
};
