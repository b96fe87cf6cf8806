import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {isRefusal} from '@/shared/actions/failure';
import type {SchemaForm} from '@/shared/actions/useSchemaForm';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {Brand} from './Brand';
import {Services} from './Services';

/** On a small phone or above the keyboard, the pictures would push the field out of sight. */
const ROOM_FOR_PICTURES = 700;

export function PhoneStep({
  form,
  submit,
  busy,
  error,
  failure,
}: SchemaForm<{phone: string}>): ReactNode {
  const [height, setHeight] = useState(ROOM_FOR_PICTURES);
  const unreachable = !!failure && !isRefusal(failure);
  return (
    <View
      className="flex-1"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Screen
        footer={
          <Button
            label={unreachable ? 'Retry' : 'Get code'}
            busy={busy}
            onPress={submit}
          />
        }>
        <Brand>{height >= ROOM_FOR_PICTURES && <Services />}</Brand>
        <Text role="heading" variant="figure">
          Sign in or sign up
        </Text>
        <FormField
          control={form.control}
          name="phone"
          label="Mobile number"
          hint="We’ll send you a code by SMS."
          error={error}
          prefix="+91"
          large
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submit}
        />
      </Screen>
    </View>
  );
}
