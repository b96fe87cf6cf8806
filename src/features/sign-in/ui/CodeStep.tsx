import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatPhone} from '@domain/input/phone';
import {useAndroidBack} from '@/shared/navigation/useAndroidBack';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useCodeEntry} from '../model/useCodeEntry';
import type {SentCode} from '../model/useSignIn';
import {Brand} from './Brand';
import {CodeBoxes} from './CodeBoxes';

export function CodeStep(sent: SentCode): ReactNode {
  const {phone, changeNumber} = sent;
  const entry = useCodeEntry(sent);
  useAndroidBack(changeNumber);

  return (
    <Screen
      footer={
        <Button
          label={entry.unreachable ? 'Retry' : 'Sign in'}
          busy={entry.busy}
          onPress={entry.submit}
        />
      }>
      <Brand />
      <View className="gap-1">
        <Text role="heading" variant="figure">
          Enter your code
        </Text>
        <View className="flex-row flex-wrap gap-x-1">
          <Text tone="muted">We sent it by SMS to</Text>
          <Text variant="strong">{formatPhone(phone)}</Text>
        </View>
      </View>
      <CodeBoxes value={entry.code} onChange={entry.type} error={entry.error} />
      <View className="-mx-2 flex-row flex-wrap items-center justify-between">
        {entry.secondsToResend > 0 ? (
          <Text variant="caption" className="px-2">
            Resend code in {entry.secondsToResend} s
          </Text>
        ) : (
          <Button variant="link" label="Resend code" onPress={entry.resend} />
        )}
        <Button variant="link" label="Change number" onPress={changeNumber} />
      </View>
    </Screen>
  );
}
