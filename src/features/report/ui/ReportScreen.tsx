import type {ReactNode} from 'react';
import {formatRupees} from '@domain/money';
import {SERVICE_NAMES, type Order} from '@domain/orders/order';
import {formatMoment} from '@domain/time';
import {isUnderWay} from '@/entities/order/model/stages';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import {SERVICE_ICONS} from '@/entities/order/ui/serviceIcons';
import {PhotoField} from '@/entities/photo/ui/PhotoField';
import {callForHelp} from '@/shared/actions/callForHelp';
import {serverNow} from '@/shared/clock/serverClock';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Screen} from '@/shared/ui/Screen';
import {useReport} from '../model/useReport';

function ReportForm({order}: {order: Order}): ReactNode {
  const {form, photo, ready, busy, error, submit} = useReport(order.id);
  const when = formatMoment(order.scheduledAt ?? order.createdAt, serverNow());
  return (
    <Screen
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            label="Send report"
            disabled={!ready}
            busy={busy}
            onPress={submit}
          />
        </>
      }>
      <Card variant="rows">
        <Row
          icon={SERVICE_ICONS[order.service]}
          title={
            order.car?.name ??
            `${SERVICE_NAMES[order.service]} to ${order.dropoff?.label}`
          }
          subtitle={`${when} · ${formatRupees(order.total)}`}
        />
      </Card>
      {isUnderWay(order) && (
        <Notice
          icon="shield-account"
          message="If anyone is in danger, don’t wait for our reply."
          action={callForHelp}
        />
      )}
      <FormField
        multiline
        control={form.control}
        name="text"
        label="What went wrong?"
        placeholder="Such as a wrong charge, damage or a lost item"
        hint="Only Chowk support reads this. Their reply, and any refund, will show on the order."
      />
      <PhotoField label="Photo (optional)" uploads={photo} />
    </Screen>
  );
}

export function ReportScreen({route}: ScreenProps<'Report'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <ReportForm order={order} />}
    </LoadedOrder>
  );
}
