import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {dayOf, formatMoment, formatTime} from '@domain/time';
import {serverNow} from '@/shared/clock/serverClock';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {discard, sendAgain, type Line} from '../model/useConversation';

const bubble = tva({
  base: 'max-w-[85%] rounded-[20px] border px-3.5 py-2',
  variants: {
    own: {
      true: 'self-end rounded-br-md border-transparent bg-brand-soft',
      false: 'self-start rounded-bl-md border-line bg-card',
    },
    failed: {true: 'border-danger'},
  },
});

const MARKS = {
  sent: 'check',
  sending: 'clock-outline',
  failed: 'alert-circle-outline',
} as const;

function noteOf({state, at}: Line): string {
  if (state === 'sending' || state === 'failed') {
    return state === 'sending' ? 'Sending…' : 'Not sent';
  }
  const now = serverNow();
  return dayOf(at) === dayOf(now) ? formatTime(at) : formatMoment(at, now);
}

interface Props {
  line: Line;
  /** The other side's name. */
  from: string;
  closed: boolean;
}

export function Bubble({line, from, closed}: Props): ReactNode {
  const {state, text} = line;
  const own = state !== 'received';
  const note = noteOf(line);
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`${own ? 'You' : from}: ${text}, ${note}`}
        className={bubble({own, failed: state === 'failed'})}>
        <Text selectable>{text}</Text>
        <View className="flex-row items-center gap-1 self-end">
          <Text variant="small" tone="muted">
            {note}
          </Text>
          {own && <Icon name={MARKS[state]} size={14} tone="muted" />}
        </View>
      </View>
      {line.state === 'failed' && (
        <View className="max-w-[85%] items-end self-end">
          <Text
            role="alert"
            variant="label"
            tone="danger"
            className="text-right">
            {line.reason}
          </Text>
          <View className="flex-row gap-2">
            <Button
              variant="link"
              label="Remove"
              onPress={() => discard(line)}
            />
            {!closed && (
              <Button
                variant="link"
                label="Retry"
                onPress={() => sendAgain(line)}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}
