import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {createBrowserPorts} from './browserPorts';
import './phone.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App ports={createBrowserPorts()} />,
);
