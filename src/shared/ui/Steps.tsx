import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '../theme/appearance';
import {Icon} from './Icon';
import {Text} from './Text';

const STAGES = {
  done: {icon: 'check-circle', spoken: 'done'},
  current: {icon: 'record-circle-outline', spoken: 'now'},
  ahead: {icon: 'circle-outline', spoken: 'still to come'},
} as const;

const track = tva({
  base: 'rounded-full bg-line',
  variants: {reached: {true: 'bg-go'}},
});

export interface Step {
  label: string;
  /** Such as the time at which it happened. Shown only down the page. */
  detail?: string;
}

interface Props {
  steps: readonly Step[];
  /** The index of the step under way; the number of steps once all are done. */
  current: number;
  /** One slim line, for the panel over a map. */
  across?: boolean;
}

export function Steps({steps, current, across}: Props): ReactNode {
  const cramped = useCramped();
  return (
    <View
      role="list"
      aria-label="Progress"
      className={across ? 'flex-row gap-1' : ''}>
      {steps.map(({label, detail}, index) => {
        const reached = index <= current;
        const stage =
          index < current ? STAGES.done : STAGES[reached ? 'current' : 'ahead'];
        const tone = reached ? 'ink' : 'muted';
        const item = {
          accessible: true,
          role: 'listitem',
          'aria-label': `${label}, ${detail ?? stage.spoken}`,
        } as const;
        return across ? (
          <View key={label} {...item} className="shrink grow gap-1.5">
            <View className={track({reached, class: 'h-1.5'})} />
            {(!cramped || index === Math.min(current, steps.length - 1)) && (
              <Text variant="small" tone={tone} className="text-center">
                {label}
              </Text>
            )}
          </View>
        ) : (
          <View key={label} {...item} className="flex-row gap-3">
            <View className="items-center">
              <Icon name={stage.icon} tone={reached ? 'success' : 'outline'} />
              {index < steps.length - 1 && (
                <View
                  className={track({
                    reached: index < current,
                    class: 'min-h-4 w-0.5 flex-1',
                  })}
                />
              )}
            </View>
            <View className="flex-1 pb-2">
              <Text variant={index === current ? 'strong' : 'body'} tone={tone}>
                {label}
              </Text>
              {!!detail && <Text variant="caption">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
