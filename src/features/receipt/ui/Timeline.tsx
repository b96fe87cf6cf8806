import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Steps} from '@/shared/ui/Steps';
import {timelineOf} from '../model/facts';

export function Timeline({order}: {order: Order}): ReactNode {
  const steps = timelineOf(order).map(({label, value}) => ({
    label,
    detail: value,
  }));
  return (
    <Section title="Timeline">
      <Card className="pb-2">
        <Steps steps={steps} current={steps.length} />
      </Card>
    </Section>
  );
}
