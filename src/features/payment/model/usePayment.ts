import {useState} from 'react';
import {formatRupees, type Paise} from '@domain/money';
import {timesAfterLapse} from '@domain/orders/lapsedSlot';
import type {Order, PaymentState, PayMethod} from '@domain/orders/order';
import {SECOND, type Instant} from '@domain/time';
import {offerNextSlot, type NextStep} from '@/entities/order/model/nextStep';
import {isRefusal} from '@/shared/actions/failure';
import {useAction} from '@/shared/actions/useAction';
import {useNow} from '@/shared/clock/useNow';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {reschedule} from './reschedule';

const SETBACKS: Partial<Record<PaymentState, NextStep['notice']>> = {
  declined: {
    tone: 'danger',
    title: 'Payment failed',
    message: 'Nothing was charged, and your booking is kept.',
  },
  charging: {
    tone: 'warning',
    title: 'No answer from the bank yet',
    message:
      'We keep checking, and book as soon as it goes through. Retry never charges you twice.',
  },
};

interface Payment {
  now: Instant;
  method: PayMethod;
  chooseMethod: (method: PayMethod) => void;
  /** An online payment may yet succeed, so cash can't be chosen. */
  undecided: boolean;
  /** The total when the screen opened, if a later slot has changed it. */
  formerTotal: Paise | null;
  step: NextStep;
}

export function usePayment(order: Order): Payment {
  const {id: orderId, total, paymentState} = order;
  const online = useOnline();
  const now = useNow(5 * SECOND);
  const [firstTotal] = useState(total);
  const [chosen, setChosen] = useState(order.payMethod);
  // The reply can beat the order's own news, which is what closes the screen.
  const [confirmed, setConfirmed] = useState(false);
  const charging = paymentState === 'charging';
  const method = charging ? 'online' : chosen;
  const later = charging ? null : timesAfterLapse(order, now);

  const {run, busy, error, failure, reset} = useAction(async () => {
    if (later) {
      await reschedule(order, later);
    } else {
      const {outcome} = await call('payOrder', {orderId, method, total});
      setConfirmed(outcome === 'confirmed');
    }
  });

  function nextStep(): NextStep {
    if (later) {
      return offerNextSlot(later, now, run);
    }
    if (method === 'cash') {
      return {label: 'Book with cash', onPress: run};
    }
    if (busy || confirmed) {
      return {label: 'Paying…', onPress: run};
    }
    const notice = paymentState ? SETBACKS[paymentState] : undefined;
    const tried = notice || (error && !isRefusal(failure));
    const label = tried ? 'Retry' : `Pay ${formatRupees(total)}`;
    return {notice, label, onPress: run};
  }

  const step = nextStep();
  const toldAlready = later && isRefusal(failure, 'slot_lapsed');
  return {
    now,
    method,
    undecided: charging || busy,
    formerTotal: firstTotal === total ? null : firstTotal,
    chooseMethod(next) {
      setChosen(next);
      reset();
    },
    step: {
      ...step,
      notice:
        error && !toldAlready ? {tone: 'danger', message: error} : step.notice,
      busy: busy || confirmed,
      disabled: !online,
    },
  };
}
