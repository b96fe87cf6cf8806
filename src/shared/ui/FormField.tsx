import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Context, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, Context, Output>;
  name: FieldPath<Values>;
}

/** A text field whose value, error and focus belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Context, Output>({
  control,
  name,
  error,
  ...props
}: Props<Values, Context, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message ?? error}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
