import {useState} from 'react';
import type {JobStep} from '@domain/orders/jobSteps';
import type {Order, OrderContacts} from '@domain/orders/order';
import {useContacts} from '@/entities/order/model/contacts';
import {takeStep} from '@/entities/order/model/jobProgress';
import {keptStore} from '@/shared/storage/keptStore';
import {planOf, type Plan} from './jobPlan';

/** The steps that can't be taken back, and so are confirmed first. */
export type FinalStep = Exclude<JobStep, 'arrive'>;

interface ActiveJob {
  plan: Plan;
  contacts: OrderContacts | null;
  advance: () => unknown;
  confirmation: {step: FinalStep; open: boolean; onClose: () => void};
  setReturning: (returning: boolean) => void;
}

/** The job whose parcel is on its way back to the sender. */
const useReturning = keptStore<{orderId: string | null}>(
  {name: 'returning', version: 1},
  {orderId: null},
);

export function useActiveJob(job: Order): ActiveJob {
  const contacts = useContacts(job);
  const returning = useReturning(({orderId}) => orderId === job.id);
  const [asking, setAsking] = useState({
    step: 'start' as FinalStep,
    open: false,
  });
  const plan = planOf(job, contacts, returning);
  const {step} = plan;

  return {
    plan,
    contacts,
    advance: () =>
      step === 'arrive'
        ? takeStep(job.id, step)
        : setAsking({step, open: true}),
    confirmation: {
      ...asking,
      onClose: () => setAsking(last => ({...last, open: false})),
    },
    setReturning: on => useReturning.setState({orderId: on ? job.id : null}),
  };
}
