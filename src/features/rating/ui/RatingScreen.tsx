import type {ReactNode} from 'react';
import {View} from 'react-native';
import {otherSide, type Order} from '@domain/orders/order';
import {partyName} from '@/entities/order/model/partyWords';
import {ratingQuestion} from '@/entities/order/model/ratingPrompt';
import {useSide} from '@/entities/order/model/useSide';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useCramped} from '@/shared/theme/appearance';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Stars} from '@/shared/ui/Stars';
import {Text} from '@/shared/ui/Text';
import {useRating} from '../model/useRating';
import {Settlement} from './Settlement';

const VERDICTS = ['Tap a star', 'Very bad', 'Bad', 'Okay', 'Good', 'Excellent'];

function RatingForm({
  order,
  tapped,
}: {
  order: Order;
  tapped?: number;
}): ReactNode {
  const {form, stars, setStars, ready, busy, error, submit, skip} = useRating(
    order,
    tapped,
  );
  const side = useSide(order);
  const cramped = useCramped();

  return (
    <Screen
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <View className="flex-row gap-2">
            <Button
              variant="quiet"
              label="Skip"
              className="grow"
              onPress={skip}
            />
            <Button
              label="Submit"
              className="grow-[3]"
              disabled={!ready}
              busy={busy}
              onPress={submit}
            />
          </View>
        </>
      }>
      <Settlement order={order} side={side} />
      <PinUnchecked order={order} />
      <View className="grow items-center justify-center gap-3 py-2">
        {!cramped && <Avatar large name={partyName(order, otherSide(side))} />}
        <Text role="heading" variant="title" className="max-w-full text-center">
          {ratingQuestion(order, side)}
        </Text>
        <Stars value={stars} onChange={setStars} />
        <Text variant="strong" tone={stars ? 'ink' : 'muted'}>
          {VERDICTS[stars]}
        </Text>
      </View>
      <FormField
        multiline
        control={form.control}
        name="comment"
        label="Comment (optional)"
        hint="Only Chowk reads your comment."
      />
    </Screen>
  );
}

export function RatingScreen({route}: ScreenProps<'Rating'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <RatingForm order={order} tapped={route.params.stars} />}
    </LoadedOrder>
  );
}
