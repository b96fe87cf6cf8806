import {useState, type ReactNode} from 'react';
import type {Report} from '@domain/orders/report';
import {askDesk} from '../../desk/client';
import type {Overview} from '../../desk/types';
import {attempt} from './desk';
import {Card} from './parts';

function Unanswered({id, text}: Report): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <li className="task">
      <div>{text}</div>
      <input
        aria-label="Your reply"
        placeholder="Your reply"
        value={typed}
        onChange={event => setTyped(event.target.value)}
      />
      <button
        disabled={typed.trim() === ''}
        onClick={() => attempt(askDesk('reply', id, typed))}>
        Reply
      </button>
    </li>
  );
}

export function Reports({unanswered}: Overview): ReactNode {
  return (
    <Card title="Problem reports">
      {unanswered.length === 0 && (
        <p>
          Report a problem on any order, and answer it here as the operator.
        </p>
      )}
      <ul>
        {unanswered.map(report => (
          <Unanswered key={report.id} {...report} />
        ))}
      </ul>
    </Card>
  );
}
