import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import type {Ports} from '@/shared/ports/ports';
import {camera} from './camera';
import {handset} from './handset';
import {keychain} from './keychain';
import {location} from './location/location';
import {DeviceMap} from './map/DeviceMap';
import {network} from './network';

/** What a real phone supplies. An entry adds the backend, and a notifier if it has one. */
export const devicePorts: Omit<Ports, 'backend'> = {
  storage: createAsyncStorage('chowk'),
  authPersistence: getReactNativePersistence(keychain),
  network,
  location,
  camera,
  handset,
  Map: DeviceMap,
};
