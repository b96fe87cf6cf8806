import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {devicePorts} from '@/device/devicePorts';
import type {Ports} from '@/shared/ports/ports';
import {name} from '../../app.json';
import {FIREBASE_OPTIONS} from '../emulators/addresses';
import {connectEmulators} from '../emulators/connectEmulators';
import {notifier} from './notifier';

const ports: Ports = {
  ...devicePorts,
  backend: {options: FIREBASE_OPTIONS, connect: connectEmulators},
  notifier,
};

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
