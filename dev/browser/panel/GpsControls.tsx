import {findKey} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {BENGALURU, type Neighbourhood} from '../../city/bengaluru';
import {hasReached} from '../../city/driving';
import type {Remote} from '../remote';
import {attempt} from './desk';
import {Switch} from './parts';

export function GpsControls({remote}: {remote: Remote}): ReactNode {
  const {fix, driving} = useStore(remote.device);
  return (
    <>
      <label>
        GPS position
        <select
          value={findKey(BENGALURU, place => hasReached(fix, place)) ?? ''}
          onChange={event =>
            remote.placeAt(BENGALURU[event.target.value as Neighbourhood])
          }>
          <option value="" disabled hidden>
            {fix.lat.toFixed(4)}, {fix.lng.toFixed(4)}
          </option>
          {Object.keys(BENGALURU)
            .sort()
            .map(name => (
              <option key={name}>{name}</option>
            ))}
        </select>
      </label>
      <button
        onClick={() =>
          driving ? remote.placeAt(fix) : attempt(remote.driveToNextStop())
        }>
        {driving ? 'Stop driving' : 'Drive to the next stop'}
      </button>
      <Switch label="Mocked GPS" on={fix.mocked} onChange={remote.setMocked} />
    </>
  );
}
