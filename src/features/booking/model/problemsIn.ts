import {attempt} from 'es-toolkit';
import type {AnyObjectSchema, ValidationError} from 'yup';
import type {SchemaContext} from '@domain/contract/fields';
import type {Instant} from '@domain/time';

/** What is wrong with each field at this moment. A fault inside a place counts as the place's. */
export function problemsIn(
  schema: AnyObjectSchema,
  values: object,
  now: Instant,
): Partial<Record<string, string>> {
  const context: SchemaContext = {now: () => now};
  const [failure] = attempt<unknown, ValidationError>(() =>
    schema.validateSync(values, {abortEarly: false, context}),
  );
  return Object.fromEntries(
    failure?.inner.map(({path, message}) => [path?.split('.')[0], message]) ??
      [],
  );
}
