import type {NetworkPort} from '@/shared/ports/ports';
import {askDesk} from '../../desk/client';
import type {NetworkMode} from '../../desk/types';
import {thisPhone} from '../phoneAddress';
import {device, type DeviceState} from './device';

const seemsConnected = (state: DeviceState): boolean => state.network !== 'off';

export const network: NetworkPort = {
  watch(listener) {
    listener(seemsConnected(device.getState()));
    return device.subscribe((state, before) => {
      if (seemsConnected(state) !== seemsConnected(before)) {
        listener(seemsConnected(state));
      }
    });
  },
};

/** Changes what really happens to this phone's traffic, then tells the app. */
export async function setNetwork(mode: NetworkMode): Promise<void> {
  await askDesk('setNetwork', thisPhone().id, mode);
  device.setState({network: mode});
}
