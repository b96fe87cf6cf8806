import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {UnsentNotice} from '@/entities/order/ui/UnsentNotice';
import {LocationNotice} from '@/entities/provider/ui/LocationNotice';
import {Button} from '@/shared/ui/Button';
import {Steps} from '@/shared/ui/Steps';
import {STEP_NAMES, stepsOf} from '../model/jobPlan';
import {useActiveJob} from '../model/useActiveJob';
import {JobDetails} from './JobDetails';
import {JobHelp} from './JobHelp';
import {JobMap} from './JobMap';
import {NextStop} from './NextStop';
import {StepSheet} from './StepSheet';

export function ActiveJob({job}: {job: Order}): ReactNode {
  const {plan, contacts, advance, confirmation, setReturning} =
    useActiveJob(job);
  const returning = plan.step === 'return';
  const steps = stepsOf(job, returning);

  return (
    <>
      <JobMap
        job={job}
        stop={plan.stop}
        controls={
          <JobHelp
            job={job}
            returning={returning}
            setReturning={setReturning}
          />
        }
        footer={
          <Button
            variant="go"
            label={STEP_NAMES[plan.step]}
            onPress={advance}
          />
        }>
        <Steps
          across
          steps={steps.map(step => ({label: STEP_NAMES[step]}))}
          current={steps.indexOf(plan.step) - 1}
        />
        <LocationNotice />
        <NextStop job={job} {...plan} />
        <UnsentNotice />
        <JobDetails
          job={job}
          contacts={contacts}
          delivering={plan.step === 'complete'}
        />
      </JobMap>
      <StepSheet job={job} {...confirmation} />
    </>
  );
}
