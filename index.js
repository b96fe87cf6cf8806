import '@/device/polyfills';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {devicePorts} from '@/device/devicePorts';
import {name} from './app.json';

const ports = {
  ...devicePorts,
  backend: {
    options: {
      projectId: process.env.FIREBASE_PROJECT_ID,
      apiKey: process.env.FIREBASE_API_KEY,
      appId: process.env.FIREBASE_APP_ID,
    },
  },
};

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
