import {useEffect} from 'react';
import {remindOfHours} from '../model/remindOfHours';
import {usePositionReports} from '../model/usePositionReports';

/** Draws nothing. It stays mounted so that a provider's work goes on behind any screen. */
export function OnDuty(): null {
  usePositionReports();
  useEffect(() => remindOfHours(), []);
  return null;
}
