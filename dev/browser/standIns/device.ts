import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Picked} from '@/shared/ports/camera';
import type {Fix, LocationFault} from '@/shared/ports/location';
import type {Notice} from '@/shared/ports/notifier';
import type {Point} from '@domain/places/geo';
import {BENGALURU} from '../../city/bengaluru';
import type {NetworkMode} from '../../desk/types';
import {thisPhone} from '../phoneAddress';

/** The phone's hardware and settings, and a record of what the app asked of it. */
export interface DeviceState {
  network: NetworkMode;
  location: 'granted' | LocationFault;
  camera: 'granted' | Extract<Picked, {fault: string}>['fault'];
  fix: Fix;
  driving: boolean;
  buzzing: boolean;
  dialled: string[];
  navigated: Point[];
  /** A shared file's title is its name. */
  shared: {title: string; text: string}[];
  notices: Notice[];
  settingsOpened: LocationFault[];
}

const {lat, lng} = BENGALURU['MG Road'];

export const device = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      network: 'on',
      location: 'granted',
      camera: 'granted',
      fix: {lat, lng, heading: 0, mocked: false},
      driving: false,
      buzzing: false,
      dialled: [],
      navigated: [],
      shared: [],
      notices: [],
      settingsOpened: [],
    }),
    {
      name: `${thisPhone().id}/device`,
      storage: createJSONStorage(() => sessionStorage),
      partialize: ({driving, buzzing, ...lasting}) => lasting,
    },
  ),
);

type Log = 'dialled' | 'navigated' | 'shared' | 'notices' | 'settingsOpened';

export function record<Name extends Log>(
  log: Name,
  entry: DeviceState[Name][number],
): void {
  device.setState(state => ({[log]: [...state[log], entry]}));
}
