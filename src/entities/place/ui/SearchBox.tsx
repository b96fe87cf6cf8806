import {startTransition, useState, type ReactNode} from 'react';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';

interface Props {
  label: string;
  placeholder: string;
  onSearch: (text: string) => void;
}

/** Draws each letter at once, and leaves the results to follow when there is time. */
export function SearchBox({onSearch, ...field}: Props): ReactNode {
  const [text, setText] = useState('');

  function change(typed: string): void {
    setText(typed);
    startTransition(() => onSearch(typed.trim()));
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
      value={text}
      onChangeText={change}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="muted"
            className="-mr-3"
            onPress={() => change('')}
          />
        )
      }
    />
  );
}
