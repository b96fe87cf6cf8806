import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Rental} from '@domain/rentals/rental';
import {counted} from '@domain/words';
import {partyName} from '@/entities/order/model/partyWords';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Text} from '@/shared/ui/Text';
import {useAnswers} from '../model/useAnswers';

/** The owner's Decline and Approve. */
export function RequestAnswers({request}: {request: Rental}): ReactNode {
  const online = useOnline();
  const [declining, setDeclining] = useState(false);
  const {rivals, approve, decline} = useAnswers(request);
  const renter = partyName(request, 'customer');

  return (
    <>
      {rivals > 0 && (
        <Text variant="caption" tone="warning">
          Approving declines {counted(rivals, 'other request')} for these dates.
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          variant="quiet"
          label="Decline"
          disabled={!online}
          onPress={() => setDeclining(true)}
          className="grow"
        />
        <Button
          variant="go"
          label="Approve"
          disabled={!online}
          onPress={approve}
          className="grow-[2]"
        />
      </View>
      <ConfirmSheet
        open={declining}
        onClose={() => setDeclining(false)}
        icon="close-circle-outline"
        title="Decline this request?"
        message={`${renter} gets a full refund, and the dates stay free.`}
        confirmLabel="Decline request"
        disabled={!online}
        onConfirm={decline}
      />
    </>
  );
}
