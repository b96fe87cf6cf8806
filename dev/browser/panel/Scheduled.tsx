import type {ReactNode} from 'react';
import {SERVICE_NAMES} from '@domain/orders/order';
import {askDesk} from '../../desk/client';
import type {Overview} from '../../desk/types';
import {attempt} from './desk';
import {Card} from './parts';

export function Scheduled({scheduled}: Overview): ReactNode {
  return (
    <Card title="Scheduled orders">
      {scheduled.length === 0 && (
        <p>
          Book an outstation trip or a later courier, and skip the wait here.
        </p>
      )}
      <ul>
        {scheduled.map(({id, service, dropoff}) => (
          <li key={id} className="task">
            <div>
              <strong>{SERVICE_NAMES[service]}</strong>
              <p>To {dropoff?.label}</p>
            </div>
            <button onClick={() => attempt(askDesk('bringForward', id))}>
              Start the search now
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}
