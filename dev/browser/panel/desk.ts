import {delay} from 'es-toolkit';
import {create} from 'zustand';
import {askDesk} from '../../desk/client';
import type {Overview} from '../../desk/types';

const REFRESH_MS = 1500;

interface DeskState {
  overview: Overview | null;
  stopped: boolean;
  /** Why the last thing asked for didn't happen. */
  problem: string | null;
}

export const useDesk = create<DeskState>(() => ({
  overview: null,
  stopped: false,
  problem: null,
}));

const refresh = (): Promise<void> =>
  askDesk('overview').then(
    overview => useDesk.setState({overview, stopped: false}),
    () => useDesk.setState({stopped: true}),
  );

export async function watchDesk(): Promise<never> {
  for (;;) {
    await refresh();
    await delay(REFRESH_MS);
  }
}

/** Sees an action of the panel through, and shows its result or its failure. */
export async function attempt(action: Promise<unknown>): Promise<void> {
  useDesk.setState({problem: null});
  await action.catch(({message}: Error) =>
    useDesk.setState({problem: message}),
  );
  await refresh();
}
