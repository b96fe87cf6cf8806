import type {LocationPort, Reading} from '@/shared/ports/location';
import {metresBetween, type Point} from '@domain/places/geo';
import {SECOND} from '@domain/time';
import {hasReached, towards} from '../../city/driving';
import {device, record} from './device';

function reading(): Reading {
  const {location, fix} = device.getState();
  return location === 'granted' ? {fix} : {fault: location};
}

export const gps: LocationPort = {
  read: async () => reading(),
  follow(everyMs, listener) {
    const report = (): void => listener(reading());
    // A phone never answers within the call that asked.
    const first = setTimeout(report);
    const rest = setInterval(report, everyMs);
    return () => {
      clearTimeout(first);
      clearInterval(rest);
    };
  },
  openSettings: async fault => record('settingsOpened', fault),
};

let drive: ReturnType<typeof setInterval> | undefined;

function stopDriving(): void {
  clearInterval(drive);
  device.setState({driving: false});
}

export function placeAt({lat, lng}: Point): void {
  stopDriving();
  device.setState(({fix}) => ({fix: {...fix, lat, lng}}));
}

export function setMocked(mocked: boolean): void {
  device.setState(({fix}) => ({fix: {...fix, mocked}}));
}

export function driveTo(stop: Point, seconds: number): void {
  stopDriving();
  const pace = Math.ceil(metresBetween(device.getState().fix, stop) / seconds);
  device.setState({driving: true});
  drive = setInterval(() => {
    const {fix} = device.getState();
    if (hasReached(fix, stop)) {
      stopDriving();
    } else {
      device.setState({fix: {...fix, ...towards(fix, stop, pace)}});
    }
  }, SECOND);
}
