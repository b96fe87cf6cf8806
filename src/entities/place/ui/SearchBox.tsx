import {memo, startTransition, useRef, useState, type ReactNode} from 'react';
import type {TextInput} from 'react-native';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';

interface Props {
  label: string;
  placeholder: string;
  onSearch: (text: string) => void;
}

/** The field draws each letter by itself, and the results follow when there is time. */
export const SearchBox = memo(function SearchBox({
  onSearch,
  ...field
}: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(false);

  function change(typed: string): void {
    setFilled(typed !== '');
    requestAnimationFrame(() => startTransition(() => onSearch(typed.trim())));
  }

  function clear(): void {
    input.current?.clear();
    change('');
  }

  return (
    <TextField
      {...field}
      hideLabel
      autoFocus
      icon="magnify"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      ref={input}
      onChangeText={change}
      trailing={
        filled && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="muted"
            className="-mr-3"
            onPress={clear}
          />
        )
      }
    />
  );
});
