import {capitalize, sortBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {ROLE_NAMES} from '@domain/accounts/user';
import type {ApprovalStatus} from '@domain/providers/provider';
import {askDesk} from '../../desk/client';
import type {Applicant, Overview} from '../../desk/types';
import {attempt} from './desk';
import {Card} from './parts';

/** What an operator may do from each status, and the status that it leads to. */
const DECISIONS: Record<ApprovalStatus, Record<string, ApprovalStatus>> = {
  pending: {Reject: 'rejected', Approve: 'approved'},
  approved: {Suspend: 'suspended'},
  rejected: {Approve: 'approved'},
  suspended: {Approve: 'approved'},
};

function Application(applicant: Applicant): ReactNode {
  const {profileId, name, kind, vehicle, status} = applicant;
  const [typed, setTyped] = useState('');

  function decide(next: ApprovalStatus): void {
    const reason = next === 'approved' ? '' : typed;
    attempt(askDesk('decide', profileId, {status: next, reason}));
    setTyped('');
  }

  return (
    <li className="task">
      <div>
        <strong>{name}</strong>{' '}
        <span className={`badge ${status}`}>{capitalize(status)}</span>
        <p>
          {[ROLE_NAMES[kind], vehicle, applicant.reason]
            .filter(Boolean)
            .join(' · ')}
        </p>
      </div>
      {(status === 'pending' || status === 'approved') && (
        <input
          aria-label={`Reason to give ${name}`}
          placeholder="Reason"
          value={typed}
          onChange={event => setTyped(event.target.value)}
        />
      )}
      {Object.entries(DECISIONS[status]).map(([label, next]) => (
        <button key={label} className={next} onClick={() => decide(next)}>
          {label}
        </button>
      ))}
    </li>
  );
}

export function Approvals({applicants}: Overview): ReactNode {
  const pendingFirst = sortBy(applicants, [
    ({status}) => status !== 'pending',
    'name',
  ]);
  return (
    <Card title="Approvals">
      {applicants.length === 0 && <p>Nobody has applied to be a provider.</p>}
      <ul>
        {pendingFirst.map(applicant => (
          <Application key={applicant.profileId} {...applicant} />
        ))}
      </ul>
    </Card>
  );
}
