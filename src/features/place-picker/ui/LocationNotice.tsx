import type {ReactNode} from 'react';
import type {LocationFault} from '@/shared/ports/location';
import {ports} from '@/shared/ports/ports';
import {Notice} from '@/shared/ui/Notice';

const TITLES: Record<LocationFault, string> = {
  denied: 'Location isn’t allowed',
  off: 'Location is switched off',
  unavailable: 'Your phone can’t tell where you are',
};

interface Props {
  fault: LocationFault | null;
  /** How to go on without it. */
  instead: string;
}

export function LocationNotice({fault, instead}: Props): ReactNode {
  if (!fault) return null;
  const settings = {
    label: 'Open settings',
    onPress: () => ports().location.openSettings(fault),
  };
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={TITLES[fault]}
      message={
        fault === 'denied'
          ? `${instead} Or allow precise location in settings.`
          : instead
      }
      action={fault === 'unavailable' ? undefined : settings}
    />
  );
}
