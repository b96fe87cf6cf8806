import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {ROLE_NAMES} from '@domain/accounts/user';
import {formatPhone} from '@domain/input/phone';
import {formatRupees} from '@domain/money';
import {formatTime} from '@domain/time';
import {counted} from '@domain/words';
import {LOGINS} from '../../city/cast';
import {askDesk} from '../../desk/client';
import type {GatewayOutcome, Overview} from '../../desk/types';
import {attempt} from './desk';
import {Card, Choice, Feed, Switch} from './parts';

export function Simulation({simulating}: Overview): ReactNode {
  return (
    <Card title="The city">
      <Switch
        label="Simulated providers"
        on={simulating}
        onChange={on => attempt(askDesk('simulate', on))}
      />
      <p>
        Book a taxi or a courier, and one of them finishes it in about a minute.
        Go online within 5 km of the pick-up to be asked before them.
      </p>
    </Card>
  );
}

const planNextCharge = (outcome: GatewayOutcome): Promise<void> =>
  attempt(
    askDesk('planGateway', {
      call: 'charge',
      subject: 'anyone',
      outcomes: [outcome],
    }),
  );

export function Gateway({nextCharge, books}: Overview): ReactNode {
  const held = books.filter(charge => !charge.refunded);
  return (
    <Card title="Payment gateway">
      <Choice
        label="The next charge"
        options={{succeed: 'Succeeds', fail: 'Fails', timeout: 'Times out'}}
        value={nextCharge}
        onChange={planNextCharge}
      />
      <p>
        Holds {formatRupees(sumBy(held, charge => charge.amount))} after{' '}
        {counted(books.length, 'charge')} and{' '}
        {counted(books.length - held.length, 'refund')}.
      </p>
    </Card>
  );
}

export function Logins(): ReactNode {
  return (
    <Card title="Test logins">
      <Feed
        entries={Object.values(LOGINS).map(({name, role, phone}) => ({
          title: name,
          body: `${ROLE_NAMES[role]} · ${formatPhone(phone)}`,
        }))}
      />
    </Card>
  );
}

export function Inbox({inbox}: Overview): ReactNode {
  return (
    <Card title="SMS inbox">
      <Feed
        whenEmpty="Sign out on a phone and enter any Indian mobile number. Its code arrives here."
        entries={inbox.map(({phone, text, at}) => ({
          title: `${formatPhone(phone)} · ${formatTime(at)}`,
          body: text,
        }))}
      />
    </Card>
  );
}
