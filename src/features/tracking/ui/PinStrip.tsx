import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {useOnline} from '@/shared/connectivity/connectivity';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Spinner} from '@/shared/ui/Spinner';
import {Text} from '@/shared/ui/Text';
import {usePin} from '../model/usePin';

function Digits({digits}: {digits: string}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`PIN ${[...digits].join(' ')}`}
      className="flex-row gap-1">
      {[...digits].map((digit, place) => (
        <View
          key={place}
          className="min-w-8 items-center rounded-lg bg-card px-1 py-1">
          <Text variant="title" className="font-black">
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PinStrip({order}: {order: Order}): ReactNode {
  const {digits, waive, sendToRecipient} = usePin(order);
  const [waiving, setWaiving] = useState(false);
  const online = useOnline();
  const noun = PROVIDER_NOUNS[order.kind];
  const parcel = order.service === 'courier';
  const askToWaive = {label: 'Waive PIN', onPress: () => setWaiving(true)};

  return (
    <>
      {order.pin === 'locked' ? (
        <Notice
          tone="warning"
          icon="lock-alert-outline"
          message={`The PIN is locked after too many wrong tries. If this is the right ${noun}, waive it to go on.`}
          action={askToWaive}
        />
      ) : (
        <View className="flex-row flex-wrap items-center gap-x-1 rounded-2xl bg-brand-soft px-3 py-1.5">
          <Pressable
            role="button"
            aria-label={askToWaive.label}
            onPress={askToWaive.onPress}
            className="min-h-12 grow justify-center active:opacity-60">
            <Text variant="strong">
              {parcel ? 'Recipient’s PIN' : 'PIN to start'}
            </Text>
            <Text variant="small" tone="brand" className="underline">
              {askToWaive.label}
            </Text>
          </Pressable>
          {digits ? <Digits digits={digits} /> : <Spinner />}
          {parcel && !!digits && (
            <IconButton
              icon="share-variant"
              tone="brand"
              label="Send the PIN to the recipient"
              className="-mr-2"
              onPress={sendToRecipient}
            />
          )}
        </View>
      )}
      <ConfirmSheet
        open={waiving}
        onClose={() => setWaiving(false)}
        icon="lock-open-variant-outline"
        title="Go on without the PIN?"
        message={`Your ${noun} can then ${parcel ? 'hand the parcel over' : 'start the trip'} without asking for it.`}
        cancelLabel="Keep PIN"
        confirmLabel="Waive PIN"
        disabled={!online}
        onConfirm={waive}
      />
    </>
  );
}
