import {createRoot} from 'react-dom/client';

/** Where the phone's page draws the app. */
export const screen = createRoot(
  document.getElementById('root') as HTMLElement,
);
