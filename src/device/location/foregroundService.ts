import {noop} from 'es-toolkit';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import {palettes} from '@/shared/theme/palette';

const untilStopped = () => new Promise<void>(noop);

async function start() {
  await BackgroundService.start(untilStopped, {
    taskName: 'location',
    taskTitle: 'You are online',
    taskDesc: 'Chowk uses your location until you go offline.',
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    color: palettes.light.header,
    foregroundServiceType: ['location'],
  });
  // The service runs whatever the answer. Its notice shows once posted again.
  await requestNotifications();
  await BackgroundService.updateNotification({});
}

/**
 * Keeps the GPS, timers and network going on Android while the phone is locked
 * or shows another app, until the returned function is called.
 */
export function runForegroundService(): () => void {
  // Should Android refuse the service, tracking still works on screen.
  start().catch(noop);
  return () => void BackgroundService.stop();
}
