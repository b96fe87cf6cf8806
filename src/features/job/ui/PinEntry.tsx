import type {ReactNode} from 'react';
import {LIMITS} from '@domain/limits';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import type {StepForm} from '../model/useStepForm';

interface Props extends Pick<StepForm, 'pin' | 'form'> {
  giver: 'rider' | 'recipient';
}

export function PinEntry({pin, form, giver}: Props): ReactNode {
  switch (pin) {
    case 'ask':
      return (
        <FormField
          large
          control={form.control}
          name="pin"
          label="PIN"
          hint={`Ask the ${giver} for their ${LIMITS.pinDigits}-digit PIN.`}
          inputMode="numeric"
          autoComplete="off"
        />
      );
    case 'locked':
      return (
        <Notice
          tone="danger"
          title="Too many wrong PINs"
          message="Ask the customer to waive the PIN in their app. You can go on as soon as they do."
        />
      );
    case 'no_network':
      return (
        <Notice
          tone="warning"
          title="No network to check the PIN"
          message="You can go on. The order will tell you both that the PIN was not checked."
        />
      );
    case 'none':
      return null;
  }
}
