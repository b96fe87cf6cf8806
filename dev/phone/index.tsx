import '@/device/polyfills';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {devicePorts} from '@/device/devicePorts';
import type {Ports} from '@/shared/ports/ports';
import {name} from '../../app.json';
import {emulatorBackend} from '../emulators/emulatorBackend';
import {notifier} from './notifier';

const ports: Ports = {
  ...devicePorts,
  backend: emulatorBackend(),
  notifier,
};

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
