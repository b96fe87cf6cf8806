import {useController} from 'react-hook-form';
import type {CarDraft} from './carDraft';
import {LABELS, type CarField} from './labels';
import type {CarControl} from './useCarEditor';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The props that tie one of the kit's pickers to a field of the form. */
export function useCarField<Name extends CarField>(
  control: CarControl,
  name: Name,
): FieldProps<CarDraft[Name]> {
  const {field, fieldState} = useController({control, name});
  return {
    label: LABELS[name],
    value: field.value as CarDraft[Name],
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
