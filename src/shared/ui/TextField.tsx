import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {usePalette} from '../theme/appearance';
import {Field, fieldBox, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const input = tva({
  base: 'min-h-12 min-w-0 flex-1 px-0 py-2 font-normal text-[1rem] text-ink web:outline-none',
  variants: {
    multiline: {true: 'min-h-24 py-3'},
    large: {true: 'font-bold text-[1.5rem] tracking-widest'},
  },
});

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** For a code or a number that is the point of its screen. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  prefix,
  icon,
  trailing,
  large,
  multiline,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  // A sheet rises above the keyboard only while it knows that a field of its own has focus.
  const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;

  return (
    <Field {...{label, hideLabel, hint, error, className}}>
      <View
        className={fieldBox({
          focused,
          invalid: !!error,
          disabled: props.editable === false,
        })}>
        {icon && <Icon name={icon} size={22} />}
        {!!prefix && (
          <Text variant={large ? 'title' : 'body'} tone="muted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          multiline={multiline}
          // iOS leaves a field that scrolls by itself under the keyboard.
          scrollEnabled={!multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={palette.muted}
          cursorColor={palette.info}
          className={input({multiline, large})}
          onFocus={event => {
            const {target} = event.nativeEvent;
            sheetKeyboard?.set(state => ({...state, target}));
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            const {target} = event.nativeEvent;
            sheetKeyboard?.set(state =>
              state.target === target ? {...state, target: undefined} : state,
            );
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}
