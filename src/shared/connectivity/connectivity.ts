import {create} from 'zustand';
import {probeStream, reachServer, restartStreams} from '../firebase/streams';
import {ports} from '../ports/ports';
import {createRecovery} from './recovery';

interface Connectivity {
  /** The phone says that it has a network. */
  connected: boolean;
  /** Firestore answered when it was last asked. */
  answering: boolean;
}

const useConnectivity = create<Connectivity>(() => ({
  connected: true,
  answering: true,
}));

const online = (state: Connectivity): boolean =>
  state.connected && state.answering;

export const useOnline = (): boolean => useConnectivity(online);
export const isOnline = (): boolean => online(useConnectivity.getState());

export const whenBackOnline = (listener: () => void): (() => void) =>
  useConnectivity.subscribe((state, before) => {
    if (online(state) && !online(before)) {
      listener();
    }
  });

export const connection = createRecovery({
  probe: probeStream,
  reach: reachServer,
  restart: restartStreams,
  report: answering => useConnectivity.setState({answering}),
});

export function watchNetwork(): () => void {
  const unwatch = ports().network.watch(connected => {
    const returned = connected && !useConnectivity.getState().connected;
    if (returned) {
      connection.reconnect();
    }
    useConnectivity.setState({connected});
  });
  return () => {
    unwatch();
    connection.stop();
  };
}
