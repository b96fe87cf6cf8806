import notifee, {AndroidImportance} from '@notifee/react-native';
import {once} from 'es-toolkit';
import type {Notifier} from '@/shared/ports/notifier';

const openChannel = once(async () => {
  await notifee.requestPermission();
  return notifee.createChannel({
    id: 'orders',
    name: 'Orders and offers',
    importance: AndroidImportance.HIGH,
  });
});

// A tap only opens the app, but notifee warns when nothing listens for it.
notifee.onBackgroundEvent(async () => {});

/** Shows notices on this phone while the app runs. Nothing is pushed to it. */
export const notifier: Notifier = {
  async notify(notice) {
    await notifee.displayNotification({
      ...notice,
      android: {
        channelId: await openChannel(),
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  },
};
