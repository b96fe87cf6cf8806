import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {SideScroll} from '@/shared/ui/SideScroll';
import {TextField} from '@/shared/ui/TextField';
import {useKeyboardUp} from '@/shared/ui/useKeyboardUp';
import {useComposer} from '../model/useComposer';

export function Composer({order}: {order: Order}): ReactNode {
  const {form, submit, replies} = useComposer(order);
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  // Above a keyboard, the replies would leave no room for the messages.
  const typing = useKeyboardUp();
  const blank = field.value.trim() === '';

  return (
    <>
      {!typing && (
        <SideScroll>
          {replies.map(reply => (
            <Button
              key={reply.label}
              variant="quiet"
              className="rounded-full"
              {...reply}
            />
          ))}
        </SideScroll>
      )}
      <View className="flex-row items-start gap-2">
        <TextField
          hideLabel
          label="Message"
          placeholder="Type a message"
          className="flex-1"
          enterKeyHint="send"
          submitBehavior="submit"
          ref={field.ref}
          value={field.value}
          error={blank ? null : fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={() => submit()}
        />
        <IconButton
          icon="send"
          label="Send"
          tone="inverse"
          className="mt-0.5 bg-action"
          disabled={blank}
          onPress={submit}
        />
      </View>
    </>
  );
}
