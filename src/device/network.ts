import NetInfo from '@react-native-community/netinfo';
import type {NetworkPort} from '@/shared/ports/ports';

// Firestore's own answers tell whether a network leads anywhere, so NetInfo
// needn't poll a third party to find out.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkPort = {
  // `isConnected` is null until the phone knows, which is no cause for a banner.
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
