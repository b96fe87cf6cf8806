import {browserSessionPersistence} from 'firebase/auth';
import type {Ports} from '@/shared/ports/ports';
import {remote} from './remote';
import {backend} from './standIns/backend';
import {camera} from './standIns/camera';
import {gps} from './standIns/gps';
import {handset, notifier} from './standIns/handset';
import {SchematicMap} from './standIns/map/SchematicMap';
import {network} from './standIns/network';
import {phoneStorage} from './standIns/storage';

export function createBrowserPorts(): Ports {
  window.remote = remote;
  return {
    backend,
    storage: phoneStorage(),
    authPersistence: browserSessionPersistence,
    network,
    location: gps,
    camera,
    handset,
    Map: SchematicMap,
    notifier,
  };
}
