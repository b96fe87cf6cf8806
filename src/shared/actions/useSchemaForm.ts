import {yupResolver} from '@hookform/resolvers/yup';
import {cloneDeep, isEqual} from 'es-toolkit';
import {useEffect} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema, InferType} from 'yup';
import type {StoreApi} from 'zustand';
import type {SchemaContext} from '@domain/contract/fields';
import {serverNow} from '../clock/serverClock';
import {isRefusal} from './failure';
import {useAction} from './useAction';

type Options<Values, Schema extends AnyObjectSchema> = {
  schema: Schema;
  /** Gets the values as the schema cleaned them. */
  onSubmit: (values: InferType<Schema>) => Promise<unknown>;
} & (
  | {draft: StoreApi<Values>; defaultValues?: never}
  | {defaultValues: Values; draft?: never}
);

export interface SchemaForm<Values extends FieldValues, Clean = Values> {
  form: UseFormReturn<Values, SchemaContext, Clean>;
  submit: () => void;
  busy: boolean;
  /** Why sending failed, unless that shows beside a field. */
  error: string | null;
  /** What `onSubmit` threw, also when it shows beside a field. */
  failure: unknown;
}

const context: SchemaContext = {now: serverNow};

/** A form that the server's own schema checks. With a `draft`, what is typed is kept. */
export function useSchemaForm<
  Values extends FieldValues,
  Schema extends AnyObjectSchema,
>({
  schema,
  onSubmit,
  draft,
  defaultValues,
}: Options<Values, Schema>): SchemaForm<Values, InferType<Schema>> {
  type Clean = InferType<Schema>;
  const form = useForm<Values, SchemaContext, Clean>({
    resolver: yupResolver(schema) as Resolver<Values, SchemaContext, Clean>,
    context,
    mode: 'onTouched',
    defaultValues: (draft?.getState() ??
      defaultValues) as DefaultValues<Values>,
  });

  const fieldOf = (thrown: unknown): Path<Values> | null =>
    isRefusal(thrown) &&
    thrown.field &&
    get(form.getValues(), thrown.field) !== undefined
      ? (thrown.field as Path<Values>)
      : null;

  const {run, busy, error, failure, reset} = useAction(() =>
    form
      .handleSubmit(values => onSubmit(values))()
      .catch((thrown: Error) => {
        const field = fieldOf(thrown);
        if (field) {
          form.setError(field, {message: thrown.message}, {shouldFocus: true});
        }
        throw thrown;
      }),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback({values}) {
          reset();
          draft?.setState(cloneDeep(values));
        },
      }),
    [form, draft, reset],
  );

  // Another screen may fill or empty the draft while this one waits under it.
  useEffect(
    () =>
      draft?.subscribe(values => {
        if (!isEqual(values, form.getValues())) {
          form.reset(values);
        }
      }),
    [form, draft],
  );

  return {
    form,
    submit: run,
    busy,
    error: fieldOf(failure) ? null : error,
    failure,
  };
}
