import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {weekdayName} from '@domain/providers/schedule';
import {Field} from '@/shared/ui/Field';
import {Text} from '@/shared/ui/Text';

interface Props {
  options: number[];
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({options, value, onChange}: Props): ReactNode {
  return (
    <Field label="Choose one or more days">
      <View className="flex-row flex-wrap gap-2">
        {options.map(weekday => {
          const chosen = value.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={chosen}
              aria-label={weekdayName(weekday)}
              onPress={() => onChange(xor(value, [weekday]))}
              className={`min-h-12 min-w-[22%] items-center justify-center rounded-full border px-3 active:opacity-70 ${chosen ? 'border-info bg-info' : 'border-line bg-card'}`}>
              <Text variant="label" className={chosen ? 'text-card' : ''}>
                {weekdayName(weekday).slice(0, 3)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
