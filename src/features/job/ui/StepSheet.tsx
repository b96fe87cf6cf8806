import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {Button} from '@/shared/ui/Button';
import type {IconName} from '@/shared/ui/Icon';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import type {FinalStep} from '../model/useActiveJob';
import {useStepForm} from '../model/useStepForm';
import {CashToCollect} from './CashToCollect';
import {PinEntry} from './PinEntry';
import {ProofPhoto} from './ProofPhoto';

const WORDS: Record<
  FinalStep,
  {icon: IconName; title: string; confirm: string}
> = {
  start: {
    icon: 'map-marker-check',
    title: 'Picked up?',
    confirm: 'Confirm pick-up',
  },
  turn: {
    icon: 'swap-horizontal',
    title: 'Heading back?',
    confirm: 'Start back',
  },
  complete: {
    icon: 'flag-checkered',
    title: 'Finish this job?',
    confirm: 'Finish job',
  },
  return: {
    icon: 'keyboard-return',
    title: 'Back with the sender?',
    confirm: 'Finish job',
  },
};

function checkOf(
  {service, deliveryPref, roundTrip}: Order,
  step: FinalStep,
): string {
  if (step === 'return') {
    return 'Finish once the sender has the parcel back. You are paid in full.';
  }
  if (step === 'turn') {
    return 'Confirm as you set off on the return with your rider.';
  }
  if (service !== 'courier') {
    return step === 'start'
      ? 'Confirm once your rider is with you.'
      : `Finish once your rider is ${roundTrip ? 'back from the round trip' : 'at the drop-off'}.`;
  }
  if (step === 'start') {
    return 'Take a photo of the parcel as you collect it.';
  }
  return deliveryPref === 'leave_at_door'
    ? 'Leave the parcel at the door, and take a photo of it there.'
    : 'Finish once the parcel is in the recipient’s hands.';
}

interface Props {
  job: Order;
  step: FinalStep;
  onClose: () => void;
}

function StepFields({
  job,
  step,
  onClose,
  onBusy,
}: Props & {onBusy: (busy: boolean) => void}): ReactNode {
  const form = useStepForm(job, step, onClose);
  useEffect(() => {
    onBusy(form.busy);
    return () => onBusy(false);
  }, [form.busy, onBusy]);
  return (
    <>
      <Text tone="muted">{checkOf(job, step)}</Text>
      {form.proof && <ProofPhoto {...form.proof} />}
      <PinEntry
        giver={job.service === 'courier' ? 'recipient' : 'rider'}
        {...form}
      />
      {step === 'complete' && <CashToCollect job={job} />}
      {!!form.error && <Notice tone="danger" message={form.error} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          label="Not now"
          className="grow"
          disabled={form.busy}
          onPress={onClose}
        />
        <Button
          variant="go"
          label={WORDS[step].confirm}
          className="grow-[2]"
          disabled={!form.ready}
          busy={form.busy}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

export function StepSheet({
  open,
  ...props
}: Props & {open: boolean}): ReactNode {
  const {icon, title} = WORDS[props.step];
  const [busy, setBusy] = useState(false);
  return (
    <Sheet
      key={props.step}
      open={open}
      onClose={props.onClose}
      locked={busy}
      tone="success"
      icon={icon}
      title={title}>
      <StepFields {...props} onBusy={setBusy} />
    </Sheet>
  );
}
