import {compact, uniqBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {ROLE_NAMES} from '@domain/accounts/user';
import {formatPhone} from '@domain/input/phone';
import {LOGINS} from '../../city/cast';
import type {Remote} from '../remote';
import {attempt} from './desk';
import {GpsControls} from './GpsControls';
import {Card, Choice, Feed} from './parts';

const logins = Object.values(LOGINS);

function SignedInAs({remote}: {remote: Remote}): ReactNode {
  const user = useStore(remote.account, account => account.user);
  return (
    <label>
      Signed in as
      <select
        value={logins.findIndex(login => login.phone === user?.phone)}
        onChange={event => {
          const login = logins[Number(event.target.value)];
          return login && attempt(remote.signInAs(login));
        }}>
        <option value={-1} disabled hidden>
          {user ? user.name || formatPhone(user.phone) : 'Nobody'}
        </option>
        {logins.map(({name, role}, index) => (
          <option key={name} value={index}>
            {name}, {ROLE_NAMES[role].toLowerCase()}
          </option>
        ))}
      </select>
    </label>
  );
}

/** What a real phone would have done outside the app. */
function Happenings({remote}: {remote: Remote}): ReactNode {
  const {buzzing, notices, dialled, shared, navigated} = useStore(
    remote.device,
  );
  const entries = compact([
    buzzing && {title: 'Vibrating', body: 'An offer is waiting.'},
    ...uniqBy(notices.toReversed(), notice => notice.id),
    ...dialled
      .slice(-1)
      .map(phone => ({title: 'Dialled', body: formatPhone(phone)})),
    ...shared
      .slice(-1)
      .map(({title, text}) => ({title: `Shared: ${title}`, body: text})),
    ...navigated.slice(-1).map(({lat, lng}) => ({
      title: 'Opened directions',
      body: `${lat}, ${lng}`,
    })),
  ]);
  return (
    <Feed entries={entries} whenEmpty="Notices, calls and shares show here." />
  );
}

export function PhoneControls({
  title,
  remote,
}: {
  title: string;
  remote: Remote;
}): ReactNode {
  const {network, location} = useStore(remote.device);
  return (
    <Card title={title}>
      <SignedInAs remote={remote} />
      <Choice
        label="Network"
        options={{on: 'On', slow: 'Slow', silent: 'Silent cut', off: 'Off'}}
        value={network}
        onChange={mode => attempt(remote.setNetwork(mode))}
      />
      <Choice
        label="Location"
        options={{
          granted: 'On',
          denied: 'Denied',
          unavailable: 'No signal',
          off: 'Off',
        }}
        value={location}
        onChange={access => remote.device.setState({location: access})}
      />
      <GpsControls remote={remote} />
      <div className="happenings">
        <Happenings remote={remote} />
      </div>
    </Card>
  );
}
