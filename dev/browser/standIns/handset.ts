import type {Notifier} from '@/shared/ports/notifier';
import type {HandsetPort} from '@/shared/ports/ports';
import {device, record} from './device';

export const handset: HandsetPort = {
  dial: async phone => record('dialled', phone),
  navigateTo: async ({lat, lng}) => record('navigated', {lat, lng}),
  shareText: async (title, text) => record('shared', {title, text}),
  shareFile: async (title, _mimeType, text) => record('shared', {title, text}),
  async forgetSharedFiles() {
    device.setState({shared: []});
  },
  buzz() {
    device.setState({buzzing: true});
    return () => device.setState({buzzing: false});
  },
};

export const notifier: Notifier = {
  notify: async notice => record('notices', notice),
};
