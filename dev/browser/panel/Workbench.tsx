import type {ReactNode} from 'react';
import {LOGINS} from '../../city/cast';
import type {Overview} from '../../desk/types';
import {Approvals} from './Approvals';
import {useDesk} from './desk';
import {PhoneControls} from './PhoneControls';
import {Reports} from './Reports';
import {Scheduled} from './Scheduled';
import {usePhone} from './usePhone';
import {Gateway, Inbox, Logins, Simulation} from './WorldCards';

function Running({overview}: {overview: Overview}): ReactNode {
  const phones = [
    usePhone(overview.runId, 'Customer’s phone', LOGINS.customer),
    usePhone(overview.runId, 'Provider’s phone', LOGINS.driver),
  ];
  return (
    <>
      {phones.map(({title, path, onLoad}) => (
        <figure key={title} className="phone">
          <figcaption>{title}</figcaption>
          {path && (
            <iframe
              title={title}
              src={path}
              onLoad={event => onLoad(event.currentTarget)}
            />
          )}
        </figure>
      ))}
      <div className="panel">
        {phones.map(
          ({title, remote}) =>
            remote && (
              <PhoneControls key={title} title={title} remote={remote} />
            ),
        )}
        <Simulation {...overview} />
        <Gateway {...overview} />
        <Scheduled {...overview} />
        <Inbox {...overview} />
        <Logins />
        <Reports {...overview} />
        <Approvals {...overview} />
      </div>
    </>
  );
}

export function Workbench(): ReactNode {
  const {overview, stopped, problem} = useDesk();
  const alert = stopped
    ? 'Chowk has stopped. Start it again with npm run dev.'
    : problem;
  return (
    <>
      {overview && <Running key={overview.runId} overview={overview} />}
      {alert && <p role="alert">{alert}</p>}
    </>
  );
}
