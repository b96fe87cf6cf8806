import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  handoverOpensAt,
  nextMeeting,
  type Rental,
} from '@domain/rentals/rental';
import {SECOND} from '@domain/time';
import {formatWhen} from '@domain/when';
import {useNow} from '@/shared/clock/useNow';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';

/** Takes the owner of an approved rental to its hand-over or its return. */
export function InspectButton({rental}: {rental: Rental}): ReactNode {
  const {navigate} = useNavigation();
  const now = useNow(15 * SECOND);
  const {stage} = nextMeeting(rental);
  const opensAt = handoverOpensAt(rental);
  const early = stage === 'handover' && now < opensAt;
  return (
    <>
      {early && (
        <Text variant="caption" className="text-center">
          The hand-over opens {formatWhen(opensAt, now)}.
        </Text>
      )}
      <Button
        variant="go"
        icon="car-key"
        label={stage === 'handover' ? 'Hand over the car' : 'Take the car back'}
        disabled={early}
        onPress={() => navigate('Inspection', {orderId: rental.id, stage})}
      />
    </>
  );
}
