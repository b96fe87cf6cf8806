import {AppState} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';

const untilStopped = () => new Promise<void>(() => {});

/**
 * Keeps the GPS, timers and network going on Android while the phone is locked
 * or shows another app, until the returned function is called.
 */
export function runForegroundService(): () => void {
  let state: 'waiting' | 'started' | 'stopped' = 'waiting';

  // Android lets only an app on screen start the service, so a start that comes
  // too late or is refused waits for the user's return.
  function start() {
    if (state !== 'waiting' || AppState.currentState !== 'active') {
      return;
    }
    state = 'started';
    BackgroundService.start(untilStopped, {
      taskName: 'location',
      taskTitle: 'You are online',
      taskDesc: 'Chowk uses your location until you go offline.',
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: '#CC0033',
      foregroundServiceType: ['location'],
    }).catch(() => {
      if (state === 'started') {
        state = 'waiting';
      }
    });
  }

  const returns = AppState.addEventListener('change', start);
  // The service runs whatever the answer; a refusal only hides its notice.
  requestNotifications().then(start, start);

  return () => {
    state = 'stopped';
    returns.remove();
    void BackgroundService.stop();
  };
}
