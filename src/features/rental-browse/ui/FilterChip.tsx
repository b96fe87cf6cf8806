import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ChoiceChips, type Chip} from '@/shared/ui/ChoiceChips';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';

const pill = tva({
  base: 'min-h-10 flex-row items-center gap-1 rounded-full border border-line bg-card pl-4 pr-2.5',
  variants: {chosen: {true: 'border-info bg-info'}},
});

interface Props<Value> {
  name: string;
  title: string;
  icon: IconName;
  options: Chip<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A pill that shows one filter's choice, and opens the others in a sheet. */
export function FilterChip<Value>({
  name,
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name}: ${chosen?.label ?? 'Any'}`}
        onPress={() => setOpen(true)}
        className="py-1 active:opacity-70">
        <View className={pill({chosen: !!chosen})}>
          <Text variant="label" className={chosen ? 'text-card' : ''}>
            {chosen?.label ?? name}
          </Text>
          <Icon name="chevron-down" size={18} tone={chosen ? 'card' : 'info'} />
        </View>
      </Pressable>
      <Sheet {...sheet} open={open} onClose={() => setOpen(false)}>
        <ChoiceChips<Value | null>
          label={name}
          hideLabel
          options={[{value: null, label: 'Any'}, ...options]}
          value={value}
          onChange={picked => {
            onChange(picked);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
