import type {ReactNode} from 'react';
import {takesCash, type Order, type PayMethod} from '@domain/orders/order';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {ChoiceCards, type Choice} from '@/shared/ui/ChoiceCards';
import {Section} from '@/shared/ui/Section';

interface Props {
  order: Order;
  value: PayMethod;
  locked: boolean;
  onChange: (method: PayMethod) => void;
}

export function MethodChoice({
  order,
  value,
  locked,
  onChange,
}: Props): ReactNode {
  const rental = order.service === 'rental';
  const noun = PROVIDER_NOUNS[order.kind];
  const methods: Choice<PayMethod>[] = [
    {
      value: 'online',
      icon: 'credit-card-outline',
      title: 'Online',
      subtitle: rental
        ? 'Refunded if the owner declines or doesn’t answer'
        : `Refunded if no ${noun} is found`,
    },
    {
      value: 'cash',
      icon: 'cash',
      title: 'Cash',
      subtitle:
        order.paymentState === 'charging'
          ? 'Not while your payment may still go through'
          : 'Pay the driver when the trip ends',
    },
  ];

  return (
    <Section title="Pay with">
      <ChoiceCards
        hideLabel
        label="Payment method"
        hint={`Free to cancel until ${rental ? 'the owner approves' : `a ${noun} accepts`}, and 10% of the fare after that.`}
        options={methods
          .filter(method => method.value !== 'cash' || takesCash(order.service))
          .map(method => ({
            ...method,
            disabled: locked && method.value !== value,
          }))}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
