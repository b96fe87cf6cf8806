import type {ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import {earningsOf, type Order, type OrderContacts} from '@domain/orders/order';
import {CallButton} from '@/entities/order/ui/CallButton';
import {JobFacts} from '@/entities/order/ui/JobFacts';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {Avatar} from '@/shared/ui/Avatar';
import {Divider} from '@/shared/ui/Divider';
import {FactRow} from '@/shared/ui/FactRow';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {CashToCollect} from './CashToCollect';

interface Props {
  job: Order;
  contacts: OrderContacts | null;
  /** The recipient is the next person to meet, and so comes first. */
  delivering: boolean;
}

export function JobDetails({job, contacts, delivering}: Props): ReactNode {
  const recipient = contacts?.recipient && (
    <Row
      title={contacts.recipient.name}
      subtitle="Recipient"
      leading={<Avatar name={contacts.recipient.name} />}
      trailing={<CallButton {...contacts.recipient} />}
    />
  );
  return (
    <>
      {delivering && recipient}
      <PersonCard order={job} />
      {!delivering && recipient}
      {!!job.notes && <Notice icon="note-text-outline" message={job.notes} />}
      <PinUnchecked order={job} />
      <CashToCollect job={job} />
      <JobFacts job={job} />
      <Divider />
      <RouteSummary
        pickup={job.pickup}
        dropoff={job.dropoff}
        contacts={contacts}
      />
      <FactRow strong label="You earn" value={formatRupees(earningsOf(job))} />
    </>
  );
}
