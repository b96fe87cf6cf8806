import {createRoot} from 'react-dom/client';
import {Workbench} from './Workbench';
import {watchDesk} from './desk';

watchDesk();
createRoot(document.getElementById('root') as HTMLElement).render(
  <Workbench />,
);
