import {create} from 'zustand';
import type {Fix, LocationFault, Reading} from '@/shared/ports/location';
import {ports} from '@/shared/ports/ports';

export type PositionFault = LocationFault | 'mocked';

interface Position {
  /** The last true one. */
  fix: Fix | null;
  /** What was wrong with the latest reading. */
  fault: PositionFault | null;
}

/** Where this provider's phone is. */
export const usePosition = create<Position>(() => ({fix: null, fault: null}));

/** Returns the reading's fix, if it is one to work with. */
export function noteReading(reading: Reading): Fix | null {
  if ('fault' in reading || reading.fix.mocked) {
    usePosition.setState({
      fault: 'fault' in reading ? reading.fault : 'mocked',
    });
    return null;
  }
  usePosition.setState({fix: reading.fix, fault: null});
  return reading.fix;
}

export const readPosition = async (): Promise<Fix | null> =>
  noteReading(await ports().location.read());

export function forgetPosition(): void {
  usePosition.setState(usePosition.getInitialState());
}
