import type {ReactNode} from 'react';
import {ports} from '@/shared/ports/ports';
import {Notice} from '@/shared/ui/Notice';
import {usePosition, type PositionFault} from '../model/position';

const WORDS: Record<PositionFault, {title: string; message: string}> = {
  denied: {
    title: 'Chowk needs your location',
    message:
      'It finds jobs near you and shows customers where you are. Allow precise location in your phone’s settings.',
  },
  off: {
    title: 'Location is switched off',
    message:
      'Switch it on, so that you get nearby jobs and customers can follow you.',
  },
  unavailable: {
    title: 'No GPS signal',
    message:
      'Your phone can’t tell where it is. Move to where it can see the sky.',
  },
  mocked: {
    title: 'Mock location is on',
    message:
      'Another app is supplying your location. Switch it off to work with Chowk.',
  },
};

/** What is wrong with the phone's location, if anything, and the way to mend it. */
export function LocationNotice(): ReactNode {
  const fault = usePosition(position => position.fault);
  if (!fault) {
    return null;
  }
  const action =
    fault === 'denied' || fault === 'off'
      ? {
          label: 'Open settings',
          onPress: () => ports().location.openSettings(fault),
        }
      : undefined;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      action={action}
      {...WORDS[fault]}
    />
  );
}
