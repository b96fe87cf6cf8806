import {useState} from 'react';
import type {AnyObjectSchema} from 'yup';
import {CALLABLES} from '@domain/contract/callables';
import {needsPhoto, needsPin, type JobStep} from '@domain/orders/jobSteps';
import type {Order} from '@domain/orders/order';
import {takeStep} from '@/entities/order/model/jobProgress';
import {pickPhotos} from '@/entities/photo/model/pickPhotos';
import {Unreachable} from '@/shared/actions/failure';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';

type PinNeed = 'none' | 'ask' | 'locked' | 'no_network';

export interface Proof {
  photo: string | undefined;
  fault: string | null;
  take: () => Promise<void>;
}

export interface StepForm extends SchemaForm<{pin: string}> {
  pin: PinNeed;
  /** Null for a step that needs no photo. */
  proof: Proof | null;
  ready: boolean;
}

const WITH_PIN = CALLABLES.checkPin.pick(['pin']);
const WITHOUT_PIN = WITH_PIN.omit(['pin']);

function pinNeed(job: Order, step: JobStep, reachable: boolean): PinNeed {
  if (!needsPin(job, step)) {
    return 'none';
  }
  if (!reachable) {
    return 'no_network';
  }
  return job.pin === 'locked' ? 'locked' : 'ask';
}

export function useStepForm(
  job: Order,
  step: JobStep,
  onDone: () => void,
): StepForm {
  const [photo, setPhoto] = useState<string>();
  const [fault, setFault] = useState<string | null>(null);
  const [unanswered, setUnanswered] = useState(false);
  const pin = pinNeed(job, step, useOnline() && !unanswered);

  const form = useSchemaForm<{pin: string}, AnyObjectSchema>({
    schema: pin === 'ask' ? WITH_PIN : WITHOUT_PIN,
    defaultValues: {pin: ''},
    async onSubmit(typed: {pin: string}) {
      if (pin === 'ask') {
        await call('checkPin', {orderId: job.id, ...typed}).catch(error => {
          setUnanswered(error instanceof Unreachable);
          throw error;
        });
      }
      await takeStep(job.id, step, {photo, pinSkipped: pin === 'no_network'});
      onDone();
    },
  });

  async function take(): Promise<void> {
    const picked = await pickPhotos('camera', 1);
    setFault(picked.fault);
    setPhoto(last => picked.photos[0] ?? last);
  }

  const proof = needsPhoto(job, step) ? {photo, fault, take} : null;
  return {...form, pin, proof, ready: pin !== 'locked' && (!proof || !!photo)};
}
