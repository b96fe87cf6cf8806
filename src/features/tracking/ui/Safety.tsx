import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {callForHelp} from '@/shared/actions/callForHelp';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useShareTrip} from '../model/useShareTrip';

function ShareTrip({order}: {order: Order}): ReactNode {
  return (
    <Button
      variant="quiet"
      icon="share-variant"
      label="Share trip"
      onPress={useShareTrip(order)}
    />
  );
}

export function Safety({order}: {order: Order}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon="shield-account"
        tone="brand"
        label="Safety"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="shield-account"
        tone="brand"
        title="Safety">
        <Text tone="muted">
          Send someone you trust your {PROVIDER_NOUNS[order.kind]}’s name, plate
          and position. In an emergency, 112 reaches the police and an
          ambulance.
        </Text>
        <View className="gap-2">
          <ShareTrip order={order} />
          <Button icon="phone-alert" {...callForHelp} />
        </View>
      </Sheet>
    </>
  );
}
