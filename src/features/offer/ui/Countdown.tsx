import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TIMES} from '@domain/limits';
import {SECOND, type Instant} from '@domain/time';
import {useNow} from '@/shared/clock/useNow';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

export function Countdown({until}: {until: Instant}): ReactNode {
  const left = clamp(until - useNow(SECOND / 4), 0, TIMES.offer);
  const tone = left > 10 * SECOND ? 'success' : 'danger';
  return (
    <View className="gap-1.5">
      <Text role="timer" variant="strong" tone={tone}>
        {Math.ceil(left / SECOND)} s to answer
      </Text>
      <ProgressBar label="Time left" tone={tone} value={left / TIMES.offer} />
    </View>
  );
}
